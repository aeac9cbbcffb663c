import { useMutation } from '@tanstack/react-query';
import { hasErrorCode, type Contact } from '@waxwing/client';
import { cleanName, MAX_NAME_LENGTH } from '@waxwing/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { CharacterCounter, DiscardGuard, ErrorText, Icon, Input, Text } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../store/useClient';
import { sizes, spacing, useLargeText } from '../../theme';

/** Saves on every keystroke, so that leaving the screen or the app loses nothing. */
export function NicknameRow({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'nickname' });
  const client = useClient();
  const isLargeText = useLargeText();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(contact.nickname ?? '');
  const [isEditing, setIsEditing] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const save = useMutation({
    mutationFn: (nickname: string) => client.contacts.setNickname(contact.id, nickname),
  });

  // The callbacks of `mutate` run only for the latest call, so `error` describes the current text.
  const changeText = (nickname: string): void => {
    setText(nickname);
    save.mutate(nickname, {
      onSuccess: () => setError(null),
      onError: (cause) =>
        setError(
          hasErrorCode(cause, 'text_too_long')
            ? t('tooLong', { limit: MAX_NAME_LENGTH })
            : describeError(cause),
        ),
    });
  };

  return (
    <View style={styles.container}>
      <View style={!isLargeText && styles.inline}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => input.current?.focus()}
          style={styles.label}
        >
          {!isLargeText && (
            <Icon icon={Pencil} color={isEditing ? 'accentText' : 'textSecondary'} />
          )}
          <Text>{t('label')}</Text>
        </Pressable>
        <View style={styles.field}>
          <Input
            ref={input}
            aria-label={t('label')}
            accessibilityHint={t('hint')}
            value={text}
            placeholder={t('placeholder')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={changeText}
            onSubmitEditing={() => changeText(text)}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            style={!isLargeText && styles.inlineInput}
          />
          {(isEditing || error !== null) && (
            <CharacterCounter text={cleanName(text)} limit={MAX_NAME_LENGTH} />
          )}
        </View>
      </View>
      {error !== null && (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      )}
      <DiscardGuard
        hasUnsavedText={error !== null}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  inline: { flexDirection: 'row', gap: spacing.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.control },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
  },
  inlineInput: { textAlign: 'right' },
  error: { paddingBottom: spacing.md },
});
