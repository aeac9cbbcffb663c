import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createUseStyles, radius, spacing } from '../theme';

/** A padded surface for free-form content. For a group of rows, use `Section`. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
