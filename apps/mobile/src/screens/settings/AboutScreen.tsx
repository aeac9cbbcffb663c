import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import packageManifest from '../../../package.json';
import {
  AppBar,
  Divider,
  ListRow,
  Logo,
  Screen,
  SectionLabel,
  Text,
  useBottomInset,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { palettes, radius, spacing } from '../../theme';
import { describeLicence, LICENCES } from './licences';

function AboutHeader(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.logo}>
          <Logo size={56} />
        </View>
        <Text variant="headline">{t('common:appName')}</Text>
        <Text variant="preview" color="textSecondary" selectable>
          {t('about.version', { version: packageManifest.version })}
        </Text>
        <Text variant="note" color="textSecondary" align="center" style={styles.terms}>
          {t('about.summary')}
        </Text>
      </View>
      <SectionLabel style={styles.row}>{t('about.licences')}</SectionLabel>
    </>
  );
}

function LicenceList(): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      data={LICENCES}
      ListHeaderComponent={AboutHeader}
      ItemSeparatorComponent={Divider}
      renderItem={({ item, index }) => (
        <ListRow
          title={item.name}
          subtitle={describeLicence(item)}
          hasChevron
          onPress={() => navigation.navigate('Licence', { index })}
          style={styles.row}
        />
      )}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen layout="list" header={<AppBar title={t('about.title')} onBack={navigation.goBack} />}>
      <LicenceList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  logo: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: palettes.brand.background,
  },
  terms: { marginTop: spacing.md },
  row: { paddingHorizontal: spacing.gutter },
});
