import type { Report, ReportFilter, ServerUser } from '@waxwing/client';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, StateView } from '../../../components';
import { useReports } from '../../../store/admin-queries';
import { useClient } from '../../../store/useClient';
import { useCurrentDay } from '../../../store/useCurrentDay';
import { useServices } from '../../../store/useServices';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../theme';
import { ActionDialog } from '../ActionDialog';
import type { Viewer } from '../permissions';
import { useAdminAction } from '../useAdminAction';
import { buildSuspensionConfirmation } from '../users/describe-user';
import { UserSheet } from '../users/UserSheet';
import { ReportCard } from './ReportCard';

const EMPTY_ICONS = { open: ShieldCheck, handled: Archive };

interface ReportListProps {
  readonly filter: ReportFilter;
  readonly viewer: Viewer;
}

export function ReportList({ filter, viewer }: ReportListProps): ReactElement {
  const { t } = useTranslation('admin');
  const { moderation } = useClient().admin;
  const { clock } = useServices().platform;
  const reports = useReports(filter);
  const today = useCurrentDay();
  const [selectedUser, setSelectedUser] = useState<ServerUser | null>(null);
  const [reportToSuspend, setReportToSuspend] = useState<Report | null>(null);
  const dismiss = useAdminAction(
    ({ id }: Report) => moderation.dismissReport(id),
    () => t('reports.dismissed'),
  );
  const { mutate } = dismiss;
  const lastDismissalTime = useRef(0);
  const dismissReport = useCallback(
    (report: Report) => {
      // The second tap of a double tap could land on the report that moved up in the list.
      if (Math.abs(clock.getTime() - lastDismissalTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
      lastDismissalTime.current = clock.getTime();
      mutate(report);
    },
    [clock, mutate],
  );
  return (
    <>
      <CardList
        list={reports}
        explanation={t(`reports.${filter}.explanation`)}
        errorTitle={t('reports.loadFailed')}
        emptyState={
          <StateView
            icon={EMPTY_ICONS[filter]}
            title={t(`reports.${filter}.emptyTitle`)}
            message={t(`reports.${filter}.emptyMessage`)}
          />
        }
        getKey={({ id }) => String(id)}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            viewer={viewer}
            today={today}
            isDismissing={dismiss.isPending && dismiss.variables.id === item.id}
            onShowUser={setSelectedUser}
            onDismiss={dismissReport}
            onSuspend={setReportToSuspend}
          />
        )}
      />
      <UserSheet user={selectedUser} viewer={viewer} onClose={() => setSelectedUser(null)} />
      <ActionDialog
        input={reportToSuspend}
        buildConfirmation={({ reportedUser }) =>
          buildSuspensionConfirmation(reportedUser, { closesReports: true })
        }
        runChange={({ id }) => moderation.suspendReportedUser(id)}
        successMessage={t('users.suspend.done')}
        onClose={() => setReportToSuspend(null)}
      />
    </>
  );
}
