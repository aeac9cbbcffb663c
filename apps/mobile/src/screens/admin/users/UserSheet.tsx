import type { Role, ServerUser } from '@waxwing/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
import { useClient } from '../../../store/useClient';
import { ActionDialog } from '../ActionDialog';
import type { Viewer } from '../permissions';
import { useAdminAction } from '../useAdminAction';
import {
  buildRoleConfirmation,
  buildSuspensionConfirmation,
  formatUserName,
} from './describe-user';
import { UserDetails } from './UserDetails';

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

/** A user's details, with the confirmations before a change of role or a suspension. */
export function UserSheet({ user, viewer, onClose }: UserSheetProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const { moderation } = useClient().admin;
  const [roleChange, setRoleChange] = useState<RoleChange | null>(null);
  const [userToSuspend, setUserToSuspend] = useState<ServerUser | null>(null);
  const restore = useAdminAction(
    ({ address }: ServerUser) => moderation.setUserSuspension(address, false),
    () => t('restore.done'),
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
              user.suspended ? restore.mutate(user) : setUserToSuspend(user)
            }
          />
        )}
      </Sheet>
      <ActionDialog
        input={roleChange}
        buildConfirmation={(change) => buildRoleConfirmation(viewer, change.user, change.role)}
        runChange={(change) => moderation.setUserRole(change.user.address, change.role)}
        successMessage={t('changeRole.done')}
        onClose={() => setRoleChange(null)}
      />
      <ActionDialog
        input={userToSuspend}
        buildConfirmation={buildSuspensionConfirmation}
        runChange={({ address }) => moderation.setUserSuspension(address, true)}
        successMessage={t('suspend.done')}
        onClose={() => setUserToSuspend(null)}
      />
    </>
  );
}
