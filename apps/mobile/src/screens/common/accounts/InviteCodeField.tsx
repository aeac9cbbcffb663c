import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import { maxFontScales } from '../../../theme';

export function InviteCodeField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <TextField
      isMono
      label={t('inviteCode.label')}
      maxFontSizeMultiplier={maxFontScales.code}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
