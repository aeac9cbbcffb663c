/** Wraps a user's text in a bidirectional isolate, so that it cannot reorder the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** A user's text for a preview: isolated, and without line breaks that would hide the rest. */
export function formatSingleLine(text: string): string {
  return isolateText(text.replace(/\s+/g, ' ').trim());
}
