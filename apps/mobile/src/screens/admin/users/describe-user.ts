import type { Role, ServerUser } from '@waxwing/client';
import { getAlias } from '@waxwing/protocol';

import { i18n, isolateText } from '../../../i18n';
import type { Viewer } from '../permissions';

/** The name for use in a sentence: the contact's name with the alias, or the alias alone. */
export function formatUserName({ address, contactName }: ServerUser): string {
  const alias = getAlias(address);
  if (contactName === null) return alias;
  return i18n.t('admin:nameWithAddress', { name: isolateText(contactName), address: alias });
}

/** The texts of the question before `user` gets `role`. */
export function describeRoleChange(
  viewer: Viewer,
  user: ServerUser,
  role: Role,
): Record<'title' | 'message' | 'confirmLabel', string> {
  if (user.address === viewer.address && role !== 'admin') {
    return {
      title: i18n.t('admin:users.stepDown.title'),
      message: i18n.t(`admin:users.stepDown.${role}`),
      confirmLabel: i18n.t('admin:users.stepDown.confirm'),
    };
  }
  return {
    title: i18n.t(`admin:users.changeRole.titles.${role}`, { name: formatUserName(user) }),
    message: i18n.t(`admin:users.changeRole.messages.${role}`),
    confirmLabel: i18n.t('admin:users.changeRole.confirm'),
  };
}
