import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { palettes, radius, spacing } from '../theme';

/** Dark modules on a pale card in every theme, because many scanners fail on an inverted code. */
const { background: MODULE_COLOR, textPrimary: CARD_COLOR } = palettes.brand;
const CODE_SIZE = 216;

interface QrCodeProps {
  readonly value: string;
  readonly label: string;
}

export function QrCode({ value, label }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.card}>
      <QrCodeSvg value={value} size={CODE_SIZE} color={MODULE_COLOR} backgroundColor={CARD_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: CARD_COLOR,
  },
});
