/** Wraps a user's text in a bidirectional isolate, so that it cannot reorder the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
