import type { NewInvite, OwnInvite } from '@waxwing/client';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import {
  Button,
  Divider,
  ErrorText,
  RadioRow,
  SheetContent,
  SwitchRow,
  Text,
  TextField,
} from '../../../components';
import { useClient } from '../../../store/useClient';
import { spacing } from '../../../theme';
import { useSheetAction } from '../useAdminAction';
import {
  buildNewInvite,
  LIFETIMES_IN_DAYS,
  MAX_INVITE_USES,
  type InviteValues,
} from './invite-form';

interface InviteFormProps {
  /** Held by the parent, so that closing the sheet loses nothing. */
  readonly values: InviteValues;
  readonly onChange: (values: InviteValues) => void;
  readonly onCreated: (invite: OwnInvite) => void;
}

/** The content of the sheet that creates an invite. */
export function InviteForm({ values, onChange, onCreated }: InviteFormProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites.create' });
  const client = useClient();
  const maxUsesField = useRef<TextInput>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { submit, isBusy, errorMessage } = useSheetAction(
    (request: NewInvite) => client.admin.invites.createInvite(request),
    onCreated,
  );
  const newInvite = buildNewInvite(values);

  function submitForm(): void {
    setWasSubmitted(true);
    if (newInvite === null) {
      // The field and its error may have scrolled out of view.
      maxUsesField.current?.focus();
    } else {
      Keyboard.dismiss();
      submit(newInvite);
    }
  }

  return (
    <>
      <SheetContent>
        <Text role="heading" variant="headline">
          {t('title')}
        </Text>
        <TextField
          ref={maxUsesField}
          label={t('maxUses')}
          isOutlined
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={values.maxUses}
          error={
            wasSubmitted && newInvite === null
              ? t('invalidMaxUses', { limit: MAX_INVITE_USES })
              : null
          }
          onChangeText={(maxUses) => onChange({ ...values, maxUses })}
        />
      </SheetContent>
      <Text aria-hidden variant="note" font="medium" color="textSecondary" style={styles.label}>
        {t('expiry')}
      </Text>
      <View role="radiogroup" aria-label={t('expiry')}>
        {LIFETIMES_IN_DAYS.map((days) => (
          <RadioRow
            key={String(days)}
            title={days === null ? t('never') : t('lifetime', { count: days })}
            isSelected={days === values.lifetimeInDays}
            onSelect={() => onChange({ ...values, lifetimeInDays: days })}
            style={styles.row}
          />
        ))}
      </View>
      <Divider />
      <SwitchRow
        title={t('addsContact')}
        subtitle={t('addsContactHint')}
        isChecked={values.addsContact}
        onChange={(addsContact) => onChange({ ...values, addsContact })}
        style={styles.row}
      />
      <SheetContent>
        {errorMessage !== null && <ErrorText message={errorMessage} />}
        <Button label={t('action')} isLoading={isBusy} onPress={submitForm} />
      </SheetContent>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { paddingHorizontal: spacing.gutter },
});
