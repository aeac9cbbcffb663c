import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Also the placeholder. */
  readonly label?: string;
}

export function SearchField({ value, onChangeText, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.box, value === '' && styles.empty]}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  empty: { paddingEnd: spacing.lg },
}));
