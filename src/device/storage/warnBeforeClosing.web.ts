/** The browser asks before closing the tab, until the returned function is called. */
export function warnBeforeClosing(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
