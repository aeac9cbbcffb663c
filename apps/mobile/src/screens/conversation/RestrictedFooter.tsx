import { useNavigation } from '@react-navigation/native';
import { isBlocked, type Contact } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner, Button, Text } from '../../components';
import { isolateText } from '../../i18n';
import { useContactProfile } from '../../store/contact-queries';
import { createUseStyles, spacing } from '../../theme';
import { LookAlikeWarning } from '../common/contacts/LookAlikeWarning';
import { UnblockPendingBanner } from '../common/contacts/UnblockPendingBanner';
import { useKeyCheck } from '../common/contacts/useKeyCheck';
import { useUnblockContact } from '../common/contacts/useUnblockContact';
import { RequestActions } from './RequestActions';

interface FooterProps {
  readonly contact: Contact;
}

/** Replaces the composer, and says why nothing can be sent and what changes that. */
export function RestrictedFooter({ contact }: FooterProps): ReactElement {
  if (isBlocked(contact)) return <BlockedFooter contact={contact} />;
  if (contact.status !== 'accepted') return <RequestFooter contact={contact} />;
  return <KeyMismatchFooter contact={contact} />;
}

interface FooterFrameProps {
  readonly banner?: ReactNode;
  readonly explanation?: string;
  /** Puts the actions after the text, so that a warning is read first. Otherwise they stay in view. */
  readonly scrollsActions?: boolean;
  readonly children?: ReactNode;
}

function FooterFrame({
  banner,
  explanation,
  scrollsActions,
  children,
}: FooterFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <ScrollView
        style={styles.notes}
        contentContainerStyle={styles.notesContent}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {banner}
        {explanation !== undefined && (
          <Text variant="note" color="textSecondary" align="center">
            {explanation}
          </Text>
        )}
        {scrollsActions && children}
      </ScrollView>
      {!scrollsActions && children}
    </View>
  );
}

function BlockedFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation(['conversation', 'blocked']);
  const unblock = useUnblockContact();
  if (contact.blockState === 'unblock_pending') {
    return <FooterFrame banner={<UnblockPendingBanner />} />;
  }
  return (
    <FooterFrame explanation={t('blocked', { name: isolateText(contact.name) })}>
      <Button
        variant="secondary"
        label={t('blocked:unblock')}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(contact.id)}
      />
    </FooterFrame>
  );
}

function RequestFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const profile = useContactProfile(contact.id);
  return (
    <FooterFrame
      banner={<LookAlikeWarning lookAlike={profile.data?.lookAlike ?? null} />}
      explanation={t('explanation')}
      scrollsActions
    >
      <RequestActions
        contact={contact}
        onDone={(outcome) => {
          if (outcome !== 'accepted' && navigation.isFocused()) navigation.goBack();
        }}
      />
    </FooterFrame>
  );
}

function KeyMismatchFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation(['newChat', 'errors']);
  const keyCheck = useKeyCheck(contact.address);
  return (
    <FooterFrame
      banner={<Banner icon={ShieldAlert} tone="danger" message={t('errors:key_mismatch')} />}
      explanation={t('keyMismatch.message', { host: getHost(contact.address) })}
    >
      <Button
        variant="secondary"
        label={t('keyMismatch.checkAgain')}
        isLoading={keyCheck.isPending}
        onPress={() => keyCheck.mutate()}
      />
    </FooterFrame>
  );
}

const useStyles = createUseStyles((colors) => ({
  footer: {
    flexShrink: 1,
    maxHeight: '75%',
    gap: spacing.md,
    marginTop: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  notes: { flexGrow: 0 },
  notesContent: { gap: spacing.md },
}));
