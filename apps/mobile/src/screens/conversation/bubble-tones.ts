import type { Message } from '@waxwing/client';

import type { ColorName } from '../../theme';

export type BubbleTone = Readonly<
  Record<'fill' | 'text' | 'details' | 'emphasis' | 'shade', ColorName>
>;

export const INCOMING_TONE: BubbleTone = {
  fill: 'surface',
  text: 'textPrimary',
  details: 'textSecondary',
  emphasis: 'accentText',
  shade: 'pressed',
};

const OUTGOING_TONE: BubbleTone = {
  fill: 'accent',
  text: 'onAccent',
  details: 'onAccentSecondary',
  emphasis: 'onAccent',
  shade: 'accentShade',
};

const FAILED_TONE: BubbleTone = {
  ...INCOMING_TONE,
  fill: 'dangerBackground',
  details: 'danger',
  emphasis: 'textPrimary',
};

export function getBubbleTone({ direction, state }: Message): BubbleTone {
  if (direction === 'in') return INCOMING_TONE;
  return state === 'failed' ? FAILED_TONE : OUTGOING_TONE;
}
