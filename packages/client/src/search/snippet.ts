import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldText, isTokenBoundary, listQueryWords } from './tokens';

/** In graphemes. The first match must fall within the first line of a narrow row. */
const MAX_LEADING_LENGTH = 24;
/** In graphemes. More than any row can show. */
const MAX_SNIPPET_LENGTH = 200;

export interface SnippetSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** The indexes of the graphemes that a word of `query` matches at the start of a token. */
function findMatchingIndexes(graphemes: readonly string[], query: string): Set<number> {
  const foldedGraphemes = graphemes.map(foldText);
  const foldedBody = foldedGraphemes.join('');
  const indexByOffset = foldedGraphemes.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const indexes = new Set<number>();
  for (const word of listQueryWords(query)) {
    let offset = foldedBody.indexOf(word);
    for (; offset !== -1; offset = foldedBody.indexOf(word, offset + 1)) {
      if (!isTokenBoundary(foldedBody, offset)) continue;
      for (const index of indexByOffset.slice(offset, offset + word.length)) indexes.add(index);
    }
  }
  return indexes;
}

/** The index at which the snippet starts: shortly before `matchIndex`, at a word if possible. */
function findStartIndex(graphemes: readonly string[], matchIndex: number): number {
  const earliestIndex = matchIndex - MAX_LEADING_LENGTH;
  if (earliestIndex <= 0) return 0;
  return earliestIndex + graphemes.slice(earliestIndex, matchIndex).indexOf(' ') + 1;
}

/** The part of `body` around its first match of `query`, on one line, split at each match. */
export function buildSnippet(body: string, query: string): SnippetSegment[] {
  const graphemes = [...splitGraphemes(body.replace(/\s+/g, ' ').trim())];
  const matchingIndexes = findMatchingIndexes(graphemes, query);
  const firstMatchIndex = graphemes.findIndex((_, index) => matchingIndexes.has(index));
  const startIndex = findStartIndex(graphemes, firstMatchIndex);

  const segments = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  graphemes.slice(startIndex, startIndex + MAX_SNIPPET_LENGTH).forEach((text, offset) => {
    const isMatch = matchingIndexes.has(startIndex + offset);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  });
  return segments;
}
