import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../theme';
import { Text } from './Text';

/** Draws the 60 digits in groups of five: four groups a row, or two with large text. */
export function SafetyNumber({ digits }: { readonly digits: string }): ReactElement {
  const rowPattern = useLargeText() ? /\d{10}/g : /\d{20}/g;
  return (
    <View>
      {digits.match(rowPattern)?.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.match(/\d{5}/g)?.map((group, groupIndex) => (
            // Spaces make a screen reader say each digit instead of one large number.
            <Text key={groupIndex} variant="code" aria-label={group.split('').join(' ')}>
              {group}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
