import type { Peer } from '@waxwing/client';
import { getAccountId } from '@waxwing/protocol';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AddressText,
  Avatar,
  Banner,
  Card,
  Icon,
  SafetyNumber,
  SectionLabel,
  Text,
} from '../../components';
import { isolateText } from '../../i18n';
import { spacing, useLargeText } from '../../theme';

/** The result of a lookup: who was found, and how to be sure of it. */
export function PeerCard({ peer }: { readonly peer: Peer }): ReactElement {
  const { t } = useTranslation(['newChat', 'profile']);
  const isLargeText = useLargeText();
  const { address, contact, safetyNumber, wasFoundByAlias } = peer;
  return (
    <>
      <Card>
        <View style={[styles.identity, !isLargeText && styles.inline]}>
          <Avatar accountId={getAccountId(address)} />
          <View style={styles.shrinking}>
            <AddressText address={address} />
          </View>
        </View>
        <View style={[styles.inline, styles.keyCheck]}>
          <Icon icon={Check} size={18} color="accentText" />
          <Text variant="note" font="semibold" color="accentText" style={styles.shrinking}>
            {t('keyMatches')}
          </Text>
        </View>
        <View style={styles.safetyNumber}>
          <SectionLabel>{t('profile:safety.title')}</SectionLabel>
          <SafetyNumber digits={safetyNumber} />
        </View>
      </Card>
      {contact?.status === 'accepted' && (
        <Banner
          icon={UserCheck}
          tone="info"
          message={t('knownContact', { name: isolateText(contact.name) })}
        />
      )}
      {contact?.status === 'request' && (
        <Banner icon={Inbox} tone="info" message={t('pendingRequest')} />
      )}
      <Text variant="note" color="textSecondary">
        {t(wasFoundByAlias ? 'aliasNote' : 'addressNote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  shrinking: { flexShrink: 1 },
  keyCheck: { gap: 6 },
  safetyNumber: { gap: spacing.sm, marginTop: spacing.xs },
});
