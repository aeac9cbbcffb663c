import { useNavigation } from '@react-navigation/native';
import { getAccountId } from '@waxwing/protocol';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, StateView } from '../../components';
import { useClient } from '../../store/useClient';
import { spacing } from '../../theme';

export function EmptyChats(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const accountId = getAccountId(useClient().address);
  return (
    <StateView
      title={t('empty.title')}
      illustration={
        <View style={styles.avatars}>
          <Avatar accountId="left" />
          <Avatar accountId={accountId} size={76} />
          <Avatar accountId="right" />
        </View>
      }
    >
      <Button label={t('empty.startChat')} onPress={() => navigation.navigate('NewChat')} />
      <Button
        variant="secondary"
        icon={QrCode}
        label={t('empty.showCode')}
        onPress={() => navigation.navigate('Identity')}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
