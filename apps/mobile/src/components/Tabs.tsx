import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, maxFontScales, spacing, useLargeText } from '../theme';
import { Text } from './Text';
import { ToastClearance } from './Toast';
import { Touchable } from './Touchable';

interface TabsProps<Key extends string> {
  readonly tabs: readonly { readonly key: Key; readonly label: string }[];
  readonly selectedKey: Key;
  readonly onSelect: (key: Key) => void;
}

/** A tab bar that wraps, into two columns with large text, so that no tab is hidden. */
export function Tabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabsProps<Key>): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <ToastClearance role="tablist" style={styles.bar}>
      {tabs.map(({ key, label }) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isLargeText && styles.halfWidth]}
          >
            <View style={styles.label}>
              <Text
                variant="preview"
                font={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={maxFontScales.appBar}
              >
                {label}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </View>
          </Touchable>
        );
      })}
    </ToastClearance>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  halfWidth: { flexBasis: '50%' },
  label: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  underline: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accentText,
  },
}));
