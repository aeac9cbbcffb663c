import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../i18n';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface ContactNameProps extends Omit<TextProps, 'children' | 'style'> {
  readonly name: string;
  readonly isVerified?: boolean;
}

/** A name that a user chose, on one line. The verified mark stays visible when it is truncated. */
export function ContactName({
  name,
  isVerified = false,
  ...textProps
}: ContactNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, textProps.align === 'center' && styles.centered]}>
      <Text variant="name" numberOfLines={1} style={styles.name} {...textProps}>
        {isolateText(name)}
      </Text>
      {isVerified && <Icon icon={ShieldCheck} size={16} color="accentText" label={t('verified')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%', gap: 6 },
  centered: { justifyContent: 'center' },
  name: { flexShrink: 1 },
});
