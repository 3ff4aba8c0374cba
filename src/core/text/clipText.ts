/** The first characters of the text: never half an emoji. */
export function clipText(text: string, length: number): string {
  return [...text.slice(0, 2 * length)].slice(0, length).join('');
}
