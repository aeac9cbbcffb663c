import { countCharacters } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

interface CharacterCounterProps {
  readonly text: string;
  readonly limit: number;
}

/** Counts code points, as the protocol's limits do. */
export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const used = countCharacters(text);
  const isOverLimit = used > limit;
  return (
    <Text
      aria-label={t('characterCount', { used, limit })}
      variant="caption"
      color={isOverLimit ? 'danger' : 'textSecondary'}
      font={isOverLimit ? 'bold' : 'regular'}
    >
      {`${used}/${limit}`}
    </Text>
  );
}
