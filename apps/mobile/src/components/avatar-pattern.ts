import hashString from '@emotion/hash';

/** The side of one cell of the 2 × 2 grid, in the units of `SHAPE_PATHS`. */
export const CELL_SIZE = 40;

/** Each palette is a background followed by two shape colours. */
const PALETTES = [
  ['#0F4C4A', '#6FD6B9', '#F3EEDF'],
  ['#5A2320', '#F28C6B', '#F8E3C8'],
  ['#232E5C', '#8FA8F5', '#EDE7F6'],
  ['#4A3A0E', '#E9C353', '#FBF3D5'],
  ['#47214A', '#DE94D3', '#F7E4EE'],
  ['#23401C', '#A5CF6B', '#EFF3D9'],
  ['#123C55', '#67C3E8', '#E4F2F4'],
  ['#3A2F2A', '#CBA98A', '#F4EADF'],
] as const;

const SHAPE_PATHS = [
  'M0 0H40V40A40 40 0 0 1 0 0Z', // quarter circle
  'M0 0H40V40Z', // triangle
  'M0 0H40A20 20 0 0 1 0 0ZM0 20H40A20 20 0 0 1 0 20Z', // two half circles
  'M0 40A40 40 0 0 1 40 0A40 40 0 0 1 0 40Z', // leaf
  'M3 20A17 17 0 0 1 37 20A17 17 0 0 1 3 20Z', // dot
  'M0 40V20A20 20 0 0 1 40 20V40Z', // arch
] as const;

const ROTATIONS = [0, 90, 180, 270] as const;

const CELL_ORIGINS = [
  [0, 0],
  [CELL_SIZE, 0],
  [0, CELL_SIZE],
  [CELL_SIZE, CELL_SIZE],
] as const;

interface AvatarPattern {
  readonly background: string;
  readonly shapes: readonly {
    readonly path: string;
    readonly color: string;
    readonly transform: string;
  }[];
}

/** Derives an avatar from the whole `accountId`, so that accounts with one alias look different. */
export function createAvatarPattern(accountId: string): AvatarPattern {
  // The 32-bit hash is read as a mixed-radix number, one digit per choice.
  let remainingHash = parseInt(hashString(accountId), 36);
  function chooseOption<Option>(options: readonly [Option, ...Option[]]): Option {
    const index = remainingHash % options.length;
    remainingHash = Math.floor(remainingHash / options.length);
    return options[index] ?? options[0];
  }

  const [background, ...shapeColors] = chooseOption<readonly [string, string, string]>(PALETTES);
  const center = CELL_SIZE / 2;
  const shapes = CELL_ORIGINS.map(([x, y]) => ({
    path: chooseOption(SHAPE_PATHS),
    color: chooseOption(shapeColors),
    transform: `translate(${x} ${y}) rotate(${chooseOption(ROTATIONS)} ${center} ${center})`,
  }));
  return { background, shapes };
}
