import generatedLicences from './licences.generated.json';

interface Licence {
  readonly name: string;
  /** Empty if the component has no version, as for a font. */
  readonly version: string;
  /** An SPDX expression. */
  readonly license: string;
  readonly text: string;
}

/** The third-party components that ship in the app. */
export const LICENCES: readonly Licence[] = generatedLicences;

export function describeLicence({ version, license }: Licence): string {
  return [version, license].filter(Boolean).join(' · ');
}

/** Splits a text that was wrapped for a wide screen into paragraphs, without its ruled lines. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*_]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
