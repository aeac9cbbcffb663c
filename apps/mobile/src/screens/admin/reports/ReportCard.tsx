import type { Report, ServerUser } from '@waxwing/client';
import { formatShortAddress } from '@waxwing/protocol';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Section, Tag, Text, memoizeRow } from '../../../components';
import { formatDayAndTime, i18n, isolateText } from '../../../i18n';
import { spacing, useLargeText } from '../../../theme';
import { canChangeSuspension, type Viewer } from '../permissions';
import { formatUserName } from '../users/describe-user';
import { UserButton } from '../users/UserButton';
import { UserSummary } from '../users/UserSummary';

interface ReportCardProps {
  readonly report: Report;
  readonly viewer: Viewer;
  /** The start of the current day, which decides how the time is written. */
  readonly today: number;
  readonly isDismissing: boolean;
  readonly onShowUser: (user: ServerUser) => void;
  readonly onDismiss: (report: Report) => void;
  readonly onSuspend: (report: Report) => void;
}

function describeReporter({ reporterAddress, reporterName }: Report, viewer: Viewer): string {
  if (reporterAddress === viewer.address) return i18n.t('admin:reports.reporterIsYou');
  const address = formatShortAddress(reporterAddress);
  const reporter =
    reporterName === null
      ? address
      : i18n.t('admin:nameWithAddress', { name: isolateText(reporterName), address });
  return i18n.t('admin:reports.reporter', { reporter });
}

function ReportActions({
  report,
  viewer,
  isDismissing,
  onDismiss,
  onSuspend,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation(['admin', 'report']);
  const isLargeText = useLargeText();
  const { reportedUser } = report;
  const canSuspend = 'isDeleted' in reportedUser || canChangeSuspension(viewer, reportedUser);
  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: t('reports.actionLabel', {
      action: label,
      reason: t(`report:reasons.${report.reason}`),
      name: formatUserName(reportedUser),
    }),
  });
  const buttonStyle = !isLargeText && styles.half;
  return (
    <>
      <View style={[styles.actions, !isLargeText && styles.inline]}>
        <Button
          isCompact
          variant="secondary"
          isLoading={isDismissing}
          onPress={() => onDismiss(report)}
          style={buttonStyle}
          {...getLabels(t('reports.dismiss'))}
        />
        {canSuspend && (
          <Button
            isCompact
            variant="danger"
            isDisabled={isDismissing}
            onPress={() => onSuspend(report)}
            style={buttonStyle}
            {...getLabels(t('users.suspend.action'))}
          />
        )}
      </View>
      {!canSuspend && !viewer.isAdmin && (
        <Text variant="caption" color="textSecondary">
          {t('reports.staffOnly')}
        </Text>
      )}
    </>
  );
}

export const ReportCard = memoizeRow(function ReportCard(props: ReportCardProps): ReactElement {
  const { t } = useTranslation(['admin', 'report']);
  const { report, viewer, today, onShowUser } = props;
  const { reportedUser, reason, note, status } = report;
  const reasonColor = status === 'open' ? 'danger' : 'textSecondary';
  return (
    <Section>
      {'isDeleted' in reportedUser ? (
        <View accessible style={styles.deletedUser}>
          <UserSummary user={reportedUser} viewer={viewer} />
        </View>
      ) : (
        <UserButton user={reportedUser} viewer={viewer} onPress={onShowUser} />
      )}
      <View style={styles.body}>
        <View accessible style={styles.header}>
          <View style={styles.reason}>
            <Icon icon={Flag} size={16} color={reasonColor} />
            <Text variant="preview" font="semibold" color={reasonColor}>
              {t(`report:reasons.${reason}`)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(report.createdAt, today)}
          </Text>
        </View>
        {Boolean(note) && <Text>{note}</Text>}
        <Text variant="caption" color="textSecondary">
          {describeReporter(report, viewer)}
        </Text>
        {status === 'open' ? (
          <ReportActions {...props} />
        ) : (
          <View style={styles.inline}>
            <Tag label={t(`reports.statuses.${status}`)} />
          </View>
        )}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  deletedUser: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  inline: { flexDirection: 'row' },
  half: { flex: 1 },
});
