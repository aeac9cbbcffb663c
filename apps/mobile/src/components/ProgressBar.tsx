import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  readonly value: number;
  /** Greater than zero. */
  readonly max: number;
  readonly label: string;
  readonly color?: ColorName;
}

export function ProgressBar({
  value,
  max,
  label,
  color = 'accentText',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={{ width: `${(100 * value) / max}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { flexDirection: 'row', height: 4, overflow: 'hidden', backgroundColor: colors.border },
}));
