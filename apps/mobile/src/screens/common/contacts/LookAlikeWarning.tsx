import type { LookAlike } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../../components';
import { isolateText } from '../../../i18n';

interface LookAlikeWarningProps {
  /** Null draws nothing. */
  readonly lookAlike: LookAlike | null;
  readonly style?: StyleProp<ViewStyle>;
}

/** Warns that a sender has the name or the alias of an accepted contact. */
export function LookAlikeWarning({ lookAlike, style }: LookAlikeWarningProps): ReactElement | null {
  const { t } = useTranslation('requests');
  if (lookAlike === null) return null;
  const { sharedField, contact } = lookAlike;
  const message = t(`lookAlike.${sharedField}`, {
    name: isolateText(contact.name),
    address: formatShortAddress(contact.address),
  });
  return <Banner icon={TriangleAlert} message={message} style={style} />;
}
