import generatedLicences from './licences.generated.json';

interface Licence {
  readonly name: string;
  /** Empty if the component has no version, as for a font. */
  readonly version: string;
  /** An SPDX expression. */
  readonly license: string;
  /** Indexes into the list of paragraphs, which the licence texts share. */
  readonly paragraphIndexes: readonly number[];
}

/** The third-party components that ship in the app. */
export const LICENCES: readonly Licence[] = generatedLicences.components;

export function listParagraphs({ paragraphIndexes }: Licence): string[] {
  return paragraphIndexes.flatMap((index) => generatedLicences.paragraphs[index] ?? []);
}

export function describeLicence({ version, license }: Licence): string {
  return [version, license].filter(Boolean).join(' · ');
}
