import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createUseStyles, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Key extends string> {
  readonly tabs: readonly { readonly key: Key; readonly label: string }[];
  readonly selectedKey: Key;
  readonly onSelect: (key: Key) => void;
}

/** A tab bar that scrolls sideways when its labels do not fit. */
export function Tabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabsProps<Key>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View style={styles.label}>
                <Text
                  variant="preview"
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                >
                  {label}
                </Text>
                {isSelected && <View style={styles.underline} />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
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
