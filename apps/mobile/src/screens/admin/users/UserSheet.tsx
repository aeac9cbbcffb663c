import type { Role, ServerUser } from '@waxwing/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Sheet } from '../../../components';
import { useClient } from '../../../store/useClient';
import type { Viewer } from '../permissions';
import { useAdminAction } from '../useAdminAction';
import { describeRoleChange, formatUserName } from './describe-user';
import { SuspendDialog } from './SuspendDialog';
import { UserDetails } from './UserDetails';

const NO_DIALOG_TEXTS = { title: '', message: '', confirmLabel: '' };

interface UserSheetProps {
  /** The sheet is visible while this is not null. */
  readonly user: ServerUser | null;
  readonly viewer: Viewer;
  readonly onClose: () => void;
}

interface RoleChange {
  readonly user: ServerUser;
  readonly role: Role;
}

/** A user's details, with the questions before a change of role or a suspension. */
export function UserSheet({ user, viewer, onClose }: UserSheetProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const { moderation } = useClient().admin;
  const [roleChange, setRoleChange] = useState<RoleChange | null>(null);
  const [userToSuspend, setUserToSuspend] = useState<ServerUser | null>(null);
  const changeRole = useAdminAction(
    (change: RoleChange) => moderation.setUserRole(change.user.address, change.role),
    () => t('changeRole.done'),
  );
  const toggleSuspension = useAdminAction(
    ({ address, suspended }: ServerUser) => moderation.setUserSuspension(address, !suspended),
    ({ suspended }) => t(suspended ? 'restore.done' : 'suspend.done'),
  );
  return (
    <>
      <Sheet label={user ? formatUserName(user) : ''} isVisible={user !== null} onClose={onClose}>
        {user && (
          <UserDetails
            user={user}
            viewer={viewer}
            onChangeRole={(role) => setRoleChange({ user, role })}
            onToggleSuspension={() =>
              user.suspended ? toggleSuspension.mutate(user) : setUserToSuspend(user)
            }
          />
        )}
      </Sheet>
      <ConfirmDialog
        isVisible={roleChange !== null}
        isDestructive={roleChange?.user.address === viewer.address}
        {...(roleChange
          ? describeRoleChange(viewer, roleChange.user, roleChange.role)
          : NO_DIALOG_TEXTS)}
        onClose={() => setRoleChange(null)}
        onConfirm={() => roleChange && changeRole.mutate(roleChange)}
      />
      <SuspendDialog
        user={userToSuspend}
        onClose={() => setUserToSuspend(null)}
        onConfirm={() => userToSuspend && toggleSuspension.mutate(userToSuspend)}
      />
    </>
  );
}
