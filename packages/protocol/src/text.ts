const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/gu;
const CONTROL_OR_DIRECTION_CHARACTER = /[\p{Cc}\p{Bidi_Control}]/gu;
/** U+2800 is the blank braille pattern, which Unicode classifies as a symbol. */
const INVISIBLE_TEXT = /^[\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\s\u2800]*$/u;

/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

/** Replaces what UTF-8 or SQLite's text functions cannot represent with U+FFFD. */
export function replaceInvalidCharacters(text: string): string {
  return text.replace(NUL_OR_LONE_SURROGATE, '\ufffd');
}

/** Whether `text` is empty, or holds only white space and characters that draw nothing. */
export function isInvisibleText(text: string): boolean {
  return INVISIBLE_TEXT.test(text);
}

/**
 * Removes control and direction characters from a name, and collapses its white space.
 * Returns the empty string if nothing visible remains.
 */
export function cleanName(name: string): string {
  const singleLine = name.replace(/\s/g, ' ').replace(CONTROL_OR_DIRECTION_CHARACTER, '');
  const cleaned = replaceInvalidCharacters(singleLine).replace(/ +/g, ' ').trim();
  return isInvisibleText(cleaned) ? '' : cleaned;
}
