import satisfies from 'spdx-satisfies';

/** Third-party software or a font that ships in the app or with the server. */
export interface Component {
  readonly name: string;
  /** Empty if no file in this repository fixes it. */
  readonly version: string;
  /** An SPDX expression. */
  readonly license: string;
}

export interface AppComponent extends Component {
  readonly text: string;
}

/** The licences whose terms allow distribution as part of an AGPL-3.0-only work. */
const COMPATIBLE_LICENCES = [
  '0BSD',
  'Apache-2.0',
  'BlueOak-1.0.0',
  'BSD-2-Clause',
  'BSD-3-Clause',
  'BSL-1.0',
  'CC0-1.0',
  'ISC',
  'LGPL-2.1-only',
  'MIT',
  'MIT-0',
  'MPL-2.0',
  'OFL-1.1',
  'PSF-2.0',
  'Unlicense',
];

/** Returns false for text that is not an SPDX expression, too. */
export function isCompatibleLicence(expression: string): boolean {
  try {
    return satisfies(expression, COMPATIBLE_LICENCES);
  } catch {
    return false;
  }
}

/** Orders by code point, because the order of `localeCompare` depends on the machine. */
export function sortComponents<Item extends Component>(components: readonly Item[]): Item[] {
  const getKey = ({ name, version }: Item): string => `${name} ${version}`.toLowerCase();
  const componentsByKey = new Map(components.map((component) => [getKey(component), component]));
  return [...componentsByKey]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, component]) => component);
}
