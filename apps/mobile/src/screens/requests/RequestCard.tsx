import { useNavigation } from '@react-navigation/native';
import type { MessageRequest } from '@waxwing/client';
import { formatShortAddress, getAccountId } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, memoizeRow, Text, Touchable } from '../../components';
import { formatListTime, formatSingleLine, isolateText } from '../../i18n';
import { sizes, spacing, useLargeText } from '../../theme';
import { ContactSummary } from '../common/contacts/ContactSummary';
import { hasClaimedName } from '../common/contacts/describe-contact';
import { LookAlikeWarning } from '../common/contacts/LookAlikeWarning';
import { RequestButtons } from '../common/contacts/RequestButtons';
import type { StartRequestAction } from '../common/contacts/useRequestActions';

const AVATAR_SIZE = sizes.touchTarget;

interface RequestCardProps {
  readonly request: MessageRequest;
  /** The start of the current day, which decides how the time is written. */
  readonly today: number;
  readonly onAction: StartRequestAction;
}

function RequestCardContent({ request, today, onAction }: RequestCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const { contact, lastMessage, lookAlike, unreadCount } = request;
  const name = isolateText(contact.name);
  const time = formatListTime(request.time, today);
  const isReadable = lastMessage?.type === 'text';
  const preview = isReadable ? formatSingleLine(lastMessage.preview) : t('unreadable');
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('openRequest', {
          name: hasClaimedName(contact) ? t('claimedNameLabel', { name }) : name,
          address: formatShortAddress(contact.address),
          time,
          preview,
        })}
        onPress={() => navigation.navigate('Conversation', { contactId: contact.id })}
        style={styles.summary}
      >
        <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
          <ContactSummary contact={contact} />
          <View style={isLargeText ? styles.stackedDetails : styles.details}>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
            {unreadCount > 1 && <Badge count={unreadCount} />}
          </View>
        </View>
        <Text numberOfLines={3} color={isReadable ? 'textPrimary' : 'textSecondary'}>
          {preview}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('openProfile', { name })}
        feedback="fade"
        onPress={() => navigation.navigate('Profile', { contactId: contact.id })}
        style={styles.avatar}
      >
        <Avatar accountId={getAccountId(contact.address)} size={AVATAR_SIZE} />
      </Touchable>
      <View style={styles.actions}>
        <LookAlikeWarning lookAlike={lookAlike} />
        <RequestButtons contact={contact} onAction={onAction} />
      </View>
    </Card>
  );
}

export const RequestCard = memoizeRow(RequestCardContent);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  header: { minHeight: AVATAR_SIZE, paddingStart: AVATAR_SIZE + spacing.md },
  inlineHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  details: { alignItems: 'flex-end', gap: spacing.xs },
  stackedDetails: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A sibling that overlaps the summary, because screen readers cannot reach a nested control.
  avatar: { position: 'absolute', top: spacing.lg, start: spacing.lg },
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
