/** Accents, and the vowel marks that Hebrew and Arabic usually leave out. */
const OPTIONAL_MARK = /[\u0300-\u036f\u05b0-\u05bd\u05c1-\u05c2\u064b-\u065f]|\u0670|\u0640/g;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;
/** Lowercasing gives it to a query that ends in the middle of a word. */
const FINAL_SIGMA = /ς/g;
const TYPOGRAPHIC_APOSTROPHE = /[\u2018\u2019]/g;
const TYPOGRAPHIC_QUOTE = /[\u201c\u201d]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/** Punctuation, symbols, and the letters of scripts that put no space between words. */
const SINGLE_CHARACTER_TOKEN =
  /[\p{P}\p{S}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/gu;
const OUTER_PUNCTUATION = /^["'«„(¿¡「]+|["'»)」.,;:!?。、،؟]+$/g;
const SEPARATOR = /[\s\p{Cc}]+/u;

/** Removes the differences that a search ignores: case, accents and compatibility forms. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FINAL_SIGMA, 'σ')
    .replace(OPTIONAL_MARK, '')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(TYPOGRAPHIC_APOSTROPHE, "'")
    .replace(TYPOGRAPHIC_QUOTE, '"')
    .normalize('NFC');
}

function separateTokens(foldedText: string): string {
  return foldedText.replace(SINGLE_CHARACTER_TOKEN, ' $& ');
}

/** The text that the search index stores for a message: its tokens, with spaces between. */
export function buildSearchTokens(body: string): string {
  return separateTokens(foldText(body));
}

/** Whether a token can start at `offset`, which counts UTF-16 code units. */
export function isTokenBoundary(foldedText: string, offset: number): boolean {
  const before = separateTokens(foldedText.slice(Math.max(offset - 2, 0), offset));
  const after = separateTokens(foldedText.slice(offset, offset + 2));
  return offset === 0 || SEPARATOR.test(before.slice(-1) + after.slice(0, 1));
}

/** A word loses the quotes and sentence punctuation around it, unless it has nothing else. */
export function listQueryWords(text: string): string[] {
  return foldText(text)
    .split(SEPARATOR)
    .filter((word) => word !== '')
    .map((word) => word.replace(OUTER_PUNCTUATION, '') || word);
}

/**
 * An FTS5 query for messages that contain the start of every word in `text`. Each word is a
 * quoted phrase, so nothing in it acts as syntax. Returns null if there is no word.
 */
export function buildMatchQuery(text: string): string | null {
  const phrases = listQueryWords(text).map(
    (word) => `"${separateTokens(word).replace(/"/g, '""')}"*`,
  );
  return phrases.length > 0 ? phrases.join(' ') : null;
}
