import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SectionProps {
  readonly title?: string;
  /** An explanation under the rows. */
  readonly note?: string;
  readonly role?: 'radiogroup';
  readonly children: ReactNode;
}

/** A card of rows, with a hairline between its direct children. */
export function Section({ title, note, role, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {Boolean(title) && <SectionLabel style={styles.title}>{title}</SectionLabel>}
      <Card role={role} aria-label={role && title} style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(note) && (
        <Text variant="note" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
});
