import type { ReportFilter } from '@waxwing/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Screen, Tabs } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useNotificationSuppression } from '../../notifications/useNotificationSuppression';
import { ReportList } from './reports/ReportList';
import { StaffOnly } from './StaffOnly';

const FILTERS = ['open', 'handled'] as const;

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const [filter, setFilter] = useState<ReportFilter>('open');
  useNotificationSuppression('reports');
  const tabs = FILTERS.map((key) => ({ key, label: t(`${key}.tab`) }));
  return (
    <Screen
      layout="list"
      header={
        <>
          <AppBar title={t('title')} onBack={navigation.goBack} />
          <Tabs tabs={tabs} selectedKey={filter} onSelect={setFilter} />
        </>
      }
    >
      <StaffOnly>{(viewer) => <ReportList filter={filter} viewer={viewer} />}</StaffOnly>
    </Screen>
  );
}
