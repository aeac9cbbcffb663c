import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RadioRow, Sheet, showErrorToast, useCloseSheet } from '../../components';
import { APPEARANCES } from '../../store/appearance-store';
import { useServices } from '../../store/useServices';
import { spacing, type Appearance } from '../../theme';

const ICONS = { system: Smartphone, light: Sun, dark: Moon } as const;

interface AppearanceSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

function AppearanceChoices({
  onSelect,
}: {
  readonly onSelect: (choice: Appearance) => void;
}): ReactElement {
  const { t } = useTranslation('settings');
  const selected = useStore(useServices().appearance.state);
  const closeSheet = useCloseSheet();
  return (
    <View role="radiogroup" aria-label={t('appearance.title')}>
      {APPEARANCES.map((choice) => (
        <RadioRow
          key={choice}
          icon={ICONS[choice]}
          title={t(`appearance.${choice}`)}
          isSelected={choice === selected}
          onSelect={() => closeSheet(() => onSelect(choice))}
          style={styles.row}
        />
      ))}
    </View>
  );
}

export function AppearanceSheet(props: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const { appearance } = useServices();
  const { mutate } = useMutation({
    mutationFn: (choice: Appearance) => appearance.saveAppearance(choice),
    onError: showErrorToast,
  });
  return (
    <Sheet label={t('appearance.title')} showsLabel {...props}>
      <AppearanceChoices onSelect={mutate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.gutter } });
