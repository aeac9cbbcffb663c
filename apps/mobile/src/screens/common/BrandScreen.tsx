import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppBar, Screen } from '../../components';
import { spacing } from '../../theme';

interface BrandScreenProps {
  readonly footer: ReactNode;
  readonly error?: string;
  readonly children: ReactNode;
}

/** A scrolling screen in the brand colours. Its app bar has no title, so `children` has the heading. */
export function BrandScreen(props: BrandScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isBrand
      header={<AppBar onBack={navigation.goBack} />}
      contentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gutter, paddingTop: 0 } });
