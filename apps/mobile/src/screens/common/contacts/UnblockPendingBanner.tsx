import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../../components';

export function UnblockPendingBanner({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation('blocked');
  return <Banner icon={Clock} message={t('unblockPending')} style={style} />;
}
