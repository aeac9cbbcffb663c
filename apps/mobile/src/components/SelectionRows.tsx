import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';

type RowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled' | 'style'>;

interface ToggleRowProps extends RowProps {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

interface RadioRowProps extends RowProps {
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      trailing={<Switch isOn={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const checkbox = (
    <View style={[styles.indicator, styles.checkbox, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={checkbox}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

/** Put these in a `Section` with `role="radiogroup"`. */
export function RadioRow({ isSelected, onSelect, ...props }: RadioRowProps): ReactElement {
  const styles = useStyles();
  const radio = (
    <View style={[styles.indicator, styles.radio, isSelected && styles.selected]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={radio}
      onPress={onSelect}
      {...props}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: 4 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  radio: { borderRadius: 11 },
  selected: { borderColor: colors.accentText },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accentText },
}));
