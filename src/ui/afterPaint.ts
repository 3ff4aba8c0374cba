/** Lets a spinner appear before work that holds the JS thread. */
export function afterPaint(): Promise<void> {
  return new Promise(resolve => {
    // A tab in the background gets no frames.
    setTimeout(resolve, 100);
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
