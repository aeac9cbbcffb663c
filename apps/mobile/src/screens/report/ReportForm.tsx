import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Contact, ReportReason } from '@waxwing/client';
import { countCharacters, getAccountId, getHost, MAX_REPORT_NOTE_LENGTH } from '@waxwing/protocol';
import Ban from 'lucide-react-native/icons/ban';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  AppBar,
  Avatar,
  Button,
  CheckboxRow,
  DiscardGuard,
  ListRow,
  RadioRow,
  Screen,
  Section,
  Text,
  TextField,
} from '../../components';
import { spacing } from '../../theme';
import { ContactSummary } from '../common/contacts/ContactSummary';
import { useLeaveContact } from '../common/contacts/useLeaveContact';
import { useSendReport } from './useSendReport';

const REASONS: readonly ReportReason[] = ['spam', 'harassment', 'other'];

export function ReportForm({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const leaveContact = useLeaveContact(contact.id);
  const report = useSendReport(contact);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [isBlockChecked, setIsBlockChecked] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const isNoteTooLong = countCharacters(note) > MAX_REPORT_NOTE_LENGTH;
  const noteError = isNoteTooLong ? t('noteTooLong', { limit: MAX_REPORT_NOTE_LENGTH }) : null;
  const isAlreadyBlocked = contact.blockState === 'blocked';

  const submitReport = (): void => {
    setWasSubmitted(true);
    // The keyboard may be covering the error of an earlier attempt, and the reasons.
    if (reason === null) return Keyboard.dismiss();
    report.mutate({ reason, note, shouldBlock: isBlockChecked && !isAlreadyBlocked });
  };

  // Leaves in an effect, because `DiscardGuard` must first render without unsaved text.
  const leaveScreen = useEffectEvent(() => {
    if (isBlockChecked && contact.status === 'request') leaveContact();
    else navigation.goBack();
  });
  useEffect(() => {
    if (report.isSuccess && isFocused) leaveScreen();
  }, [report.isSuccess, isFocused]);

  return (
    <Screen
      header={<AppBar title={t('title')} onBack={navigation.goBack} />}
      error={wasSubmitted && reason === null ? t('reasonRequired') : null}
      footer={
        <Button
          label={t('send')}
          isDisabled={isNoteTooLong}
          isLoading={report.isPending || report.isSuccess}
          onPress={submitReport}
        />
      }
    >
      <View accessible style={styles.person}>
        <Avatar accountId={getAccountId(contact.address)} size={48} />
        <ContactSummary contact={contact} />
      </View>
      <Text variant="note" color="textSecondary">
        {t('recipients', { host: getHost(contact.address) })}
      </Text>
      <Section role="radiogroup" title={t('reason')}>
        {REASONS.map((option) => (
          <RadioRow
            key={option}
            title={t(`reasons.${option}`)}
            isSelected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </Section>
      <TextField
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        multiline
        readOnly={report.isPending}
        characterLimit={MAX_REPORT_NOTE_LENGTH}
        error={noteError}
        onChangeText={setNote}
      />
      <Section>
        {isAlreadyBlocked ? (
          <ListRow icon={Ban} title={t('alreadyBlocked')} />
        ) : (
          <CheckboxRow
            icon={Ban}
            title={t('alsoBlock')}
            subtitle={t('alsoBlockHint')}
            isChecked={isBlockChecked}
            isDisabled={report.isPending}
            onChange={setIsBlockChecked}
          />
        )}
      </Section>
      <DiscardGuard
        hasUnsavedText={note.trim() !== '' && !report.isSuccess}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
