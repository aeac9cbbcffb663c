import type { Invite, OwnInvite } from '@waxwing/client';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, ProgressBar, Tag, Text, memoizeRow } from '../../../components';
import { sizes, spacing, useLargeText } from '../../../theme';
import { formatInviteCode } from './describe-invite';

interface InviteCardProps {
  readonly invite: Invite;
  readonly description: string;
  readonly onShowQrCode: (invite: OwnInvite) => void;
  readonly onShowMenu: (invite: Invite) => void;
}

export const InviteCard = memoizeRow(function InviteCard({
  invite,
  description,
  onShowQrCode,
  onShowMenu,
}: InviteCardProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites' });
  const { state, uses, maxUses } = invite;
  const code = formatInviteCode(invite);
  const isLargeText = useLargeText();
  const isActive = state === 'active';
  const actionsOrState = isActive ? (
    <View style={styles.actions}>
      {invite.code !== null && (
        <IconButton
          icon={QrCode}
          color="accentText"
          label={t('actionLabel', { action: t('showQrCode'), code })}
          onPress={() => onShowQrCode(invite)}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('actionLabel', { action: t('moreOptions'), code })}
        onPress={() => onShowMenu(invite)}
      />
    </View>
  ) : (
    <Tag label={t(`states.${state}`)} />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="code"
          font={isActive ? 'monoMedium' : 'mono'}
          color={isActive ? 'textPrimary' : 'textSecondary'}
        >
          {code}
        </Text>
        {!isLargeText && actionsOrState}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.description}>
        {description}
      </Text>
      <ProgressBar
        value={uses}
        max={maxUses}
        label={t('uses', { uses, maxUses })}
        color={isActive ? 'accentText' : 'textSecondary'}
      />
      {isLargeText && <View style={styles.footer}>{actionsOrState}</View>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // The icons line up with the card's padding, and their touch targets extend into it.
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md },
  footer: { alignItems: 'flex-end', marginTop: spacing.sm, marginBottom: -spacing.sm },
  description: { marginTop: -spacing.xs, marginBottom: spacing.md },
});
