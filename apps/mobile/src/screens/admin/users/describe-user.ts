import type { DeletedUser, Role, ServerUser } from '@waxwing/client';
import { getAlias } from '@waxwing/protocol';

import { i18n, isolateText } from '../../../i18n';
import type { Confirmation } from '../ActionDialog';
import type { Viewer } from '../permissions';

/** The name for use in a sentence: the contact's name with the alias, or the alias alone. */
export function formatUserName({ address, contactName }: ServerUser | DeletedUser): string {
  const alias = getAlias(address);
  if (contactName === null) return alias;
  return i18n.t('admin:nameWithAddress', { name: isolateText(contactName), address: alias });
}

export function buildRoleConfirmation(viewer: Viewer, user: ServerUser, role: Role): Confirmation {
  if (user.address === viewer.address && role !== 'admin') {
    return {
      title: i18n.t('admin:users.stepDown.title'),
      message: i18n.t(`admin:users.stepDown.${role}`),
      confirmLabel: i18n.t('admin:users.stepDown.confirm'),
      isDestructive: true,
    };
  }
  return {
    title: i18n.t(`admin:users.changeRole.titles.${role}`, { name: formatUserName(user) }),
    message: i18n.t(`admin:users.changeRole.messages.${role}`),
    confirmLabel: i18n.t('admin:users.changeRole.confirm'),
    isDestructive: false,
  };
}

export function buildSuspensionConfirmation(
  user: ServerUser | DeletedUser,
  { closesReports = false } = {},
): Confirmation {
  const messageKey = closesReports ? 'messageWithReports' : 'message';
  return {
    title: i18n.t('admin:users.suspend.title', { name: formatUserName(user) }),
    message: i18n.t(`admin:users.suspend.${'isDeleted' in user ? 'messageIfDeleted' : messageKey}`),
    confirmLabel: i18n.t('admin:users.suspend.action'),
    isDestructive: true,
  };
}
