import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface AppBarProps {
  readonly title?: string;
  readonly onBack?: () => void;
  /** Replaces the title, such as a contact's avatar and name. */
  readonly children?: ReactNode;
  readonly actions?: ReactNode;
}

export function AppBar({ title, onBack, children, actions }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBrand = useTheme().name === 'brand';
  return (
    <View style={[styles.bar, !isBrand && styles.hairline, !onBack && styles.withoutBack]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          iconSize={26}
          color="textPrimary"
          label={t('back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {children ??
          (Boolean(title) && (
            <Text role="heading" variant="appBar" numberOfLines={1}>
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.appBar,
    paddingEnd: spacing.sm,
  },
  hairline: { borderBottomWidth: 1, borderBottomColor: colors.border },
  withoutBack: { paddingStart: spacing.gutter },
  title: { flex: 1, minWidth: 0 },
}));
