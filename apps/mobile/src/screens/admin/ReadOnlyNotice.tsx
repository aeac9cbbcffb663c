import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation('admin');
  return <Banner icon={Lock} tone="info" message={t('readOnly')} />;
}
