import { useNavigation } from '@react-navigation/native';
import { isBlocked, type Contact } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner, Button, Text } from '../../components';
import { isolateText } from '../../i18n';
import { useContactProfile } from '../../store/contact-queries';
import { createUseStyles, spacing } from '../../theme';
import { UnblockPendingBanner } from '../blocked/UnblockPendingBanner';
import { useUnblockContact } from '../blocked/useUnblockContact';
import { LookAlikeWarning } from '../requests/LookAlikeWarning';
import { RequestActions } from '../requests/RequestActions';
import { useKeyCheck } from './useKeyCheck';

interface FooterProps {
  readonly contact: Contact;
}

/** Replaces the composer, and says why nothing can be sent and what changes that. */
export function RestrictedFooter({ contact }: FooterProps): ReactElement {
  const styles = useStyles();
  let Content = KeyMismatchFooter;
  if (isBlocked(contact)) Content = BlockedFooter;
  else if (contact.status !== 'accepted') Content = RequestFooter;
  return (
    <ScrollView style={styles.footer} contentContainerStyle={styles.content}>
      <Content contact={contact} />
    </ScrollView>
  );
}

function Explanation({ children }: { readonly children: string }): ReactElement {
  return (
    <Text variant="note" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
      {children}
    </Text>
  );
}

function BlockedFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation(['conversation', 'blocked']);
  const unblock = useUnblockContact();
  if (contact.blockState === 'unblock_pending') return <UnblockPendingBanner />;
  return (
    <>
      <Explanation>{t('blocked', { name: isolateText(contact.name) })}</Explanation>
      <Button
        variant="secondary"
        label={t('blocked:unblock')}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(contact.id)}
      />
    </>
  );
}

function RequestFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const profile = useContactProfile(contact.id);
  return (
    <>
      <LookAlikeWarning lookAlike={profile.data?.lookAlike ?? null} />
      <Explanation>{t('explanation')}</Explanation>
      <RequestActions
        contact={contact}
        onDone={(outcome) => {
          if (outcome !== 'accepted' && navigation.isFocused()) navigation.goBack();
        }}
      />
    </>
  );
}

function KeyMismatchFooter({ contact }: FooterProps): ReactElement {
  const { t } = useTranslation(['newChat', 'errors']);
  const keyCheck = useKeyCheck(contact.address);
  return (
    <>
      <Banner icon={ShieldAlert} tone="danger" message={t('errors:key_mismatch')} />
      <Explanation>{t('keyMismatch.message', { host: getHost(contact.address) })}</Explanation>
      <Button
        variant="secondary"
        label={t('keyMismatch.checkAgain')}
        isLoading={keyCheck.isPending}
        onPress={() => keyCheck.mutate()}
      />
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  footer: {
    flexGrow: 0,
    maxHeight: '65%',
    marginTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
