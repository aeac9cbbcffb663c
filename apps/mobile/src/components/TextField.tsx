import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, fonts, radius, sizes, spacing } from '../theme';
import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';
import { IconButton, type IconButtonProps } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'maxLength' | 'style'> {
  readonly label: string;
  readonly value: string;
  readonly error?: string | null;
  /** Shown under the field while there is no error. */
  readonly hint?: string;
  /** Shows a counter. Longer input is kept whole, so the form must validate it. */
  readonly characterLimit?: number;
  /** What the counter counts, if `value` is cleaned before it is validated. */
  readonly countedText?: string;
  /** For addresses and codes. */
  readonly isMono?: boolean;
  /** For a field in a sheet, where its fill is the same as the surface behind it. */
  readonly isOutlined?: boolean;
  readonly action?: IconButtonProps;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  countedText,
  isMono = false,
  isOutlined = false,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="note" font="medium" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          multiline && styles.multilineBox,
          action && styles.boxWithAction,
          isOutlined && styles.outlined,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[isMono && styles.mono, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <CharacterCounter text={countedText ?? value} limit={characterLimit} />
        )}
        {action && <IconButton color="accentText" {...action} />}
      </View>
      {error ? (
        <ErrorText message={error} />
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.control,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  multilineBox: { flexDirection: 'column', alignItems: 'flex-end', paddingBottom: spacing.sm },
  boxWithAction: { paddingEnd: 0 },
  outlined: { borderColor: colors.outline },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  mono: { fontFamily: fonts.mono, fontSize: 15 },
  multilineInput: {
    flex: 0,
    flexBasis: 'auto',
    minHeight: 96,
    maxHeight: 200,
    textAlignVertical: 'top',
  },
}));
