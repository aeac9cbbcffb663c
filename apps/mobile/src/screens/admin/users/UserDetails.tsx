import type { Role, ServerUser } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AddressText,
  Divider,
  RadioRow,
  SheetAction,
  SheetContent,
  Text,
  useCloseSheet,
} from '../../../components';
import { spacing } from '../../../theme';
import { canChangeSuspension, getUserLimit, type Viewer } from '../permissions';
import { UserSummary } from './UserSummary';

const ROLES = ['member', 'moderator', 'admin'] as const;

interface UserDetailsProps {
  readonly user: ServerUser;
  readonly viewer: Viewer;
  readonly onChangeRole: (role: Role) => void;
  readonly onToggleSuspension: () => void;
}

/** The content of a user's sheet. Its actions run once the sheet has closed. */
export function UserDetails({
  user,
  viewer,
  onChangeRole,
  onToggleSuspension,
}: UserDetailsProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const closeSheet = useCloseSheet();
  const limit = getUserLimit(viewer, user);
  return (
    <View style={styles.details}>
      <SheetContent>
        <UserSummary user={user} viewer={viewer} />
        <AddressText address={user.address} />
      </SheetContent>
      <Divider />
      {viewer.isAdmin && (
        <>
          <View role="radiogroup" aria-label={t('role')}>
            {ROLES.map((role) => (
              <RadioRow
                key={role}
                title={t(`roles.${role}`)}
                subtitle={t(`roleExplanations.${role}`)}
                isSelected={role === user.role}
                onSelect={() => role !== user.role && closeSheet(() => onChangeRole(role))}
                style={styles.row}
              />
            ))}
          </View>
          <Divider />
        </>
      )}
      {canChangeSuspension(viewer, user) && (
        <SheetAction
          icon={user.suspended ? RotateCcw : Ban}
          tone={user.suspended ? 'accent' : 'danger'}
          title={t(user.suspended ? 'restore.action' : 'suspend.action')}
          onPress={onToggleSuspension}
        />
      )}
      {limit !== null && (
        <SheetContent>
          <Text variant="note" color="textSecondary">
            {t(`limits.${limit}`)}
          </Text>
        </SheetContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  row: { paddingHorizontal: spacing.gutter },
});
