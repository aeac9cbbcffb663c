import type { DeletedUser, ServerUser } from '@waxwing/client';
import { getAccountId, getAlias } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ContactName, Tag, Text } from '../../../components';
import { formatDate } from '../../../i18n';
import { sizes, spacing, useLargeText } from '../../../theme';
import type { Viewer } from '../permissions';

interface UserSummaryProps {
  readonly user: ServerUser | DeletedUser;
  readonly viewer: Viewer;
}

function Membership({ user }: { readonly user: ServerUser }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const isLargeText = useLargeText();
  return (
    <>
      <Text
        variant="caption"
        font={user.role === 'member' ? undefined : 'semibold'}
        color={user.role === 'member' ? 'textSecondary' : 'accentText'}
      >
        {t(`roles.${user.role}`)}
      </Text>
      {isLargeText ? '\n' : ' · '}
      {t('joined', { date: formatDate(user.registeredAt) })}
    </>
  );
}

/** The avatar, alias, role, registration date and suspension of an account. */
export function UserSummary({ user, viewer }: UserSummaryProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const isLargeText = useLargeText();
  const name = user.address === viewer.address ? t('you') : user.contactName;
  const isSuspended = 'suspended' in user && user.suspended;
  const suspensionTag = isSuspended && <Tag label={t('suspended')} color="danger" />;
  return (
    <View style={[styles.summary, isLargeText && styles.topAligned]}>
      <Avatar accountId={getAccountId(user.address)} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <View style={[styles.names, isLargeText && styles.wrapping]}>
          {name !== null && <ContactName name={name} />}
          <Text
            variant={name === null ? 'code' : 'mono'}
            font={name === null ? 'monoMedium' : 'mono'}
            color={name === null ? 'textPrimary' : 'textSecondary'}
            style={styles.alias}
          >
            {getAlias(user.address)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {'isDeleted' in user ? t('deleted') : <Membership user={user} />}
        </Text>
        {isLargeText && suspensionTag}
      </View>
      {!isLargeText && suspensionTag}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1, minWidth: 0, alignItems: 'flex-start', gap: 2 },
  names: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  alias: { flexShrink: 0 },
});
