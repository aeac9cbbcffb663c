import { formatShortAddress, getAccountId, getAlias } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppBar, Avatar, ContactName, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { KeyMismatchView } from './KeyMismatchView';

export function KeyMismatchScreen({ navigation, route }: ScreenProps<'KeyMismatch'>): ReactElement {
  const { address } = route.params;
  const showConversation = (contactId: number): void => {
    navigation.popToTop();
    navigation.navigate('Conversation', { contactId });
  };
  const header = (
    <AppBar onBack={navigation.goBack}>
      <View accessible style={styles.peer}>
        <Avatar accountId={getAccountId(address)} size={38} />
        <View style={styles.names}>
          <ContactName name={getAlias(address)} maxFontSizeMultiplier={1.3} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {formatShortAddress(address)}
          </Text>
        </View>
      </View>
    </AppBar>
  );
  return (
    <Screen layout="fixed" header={header}>
      <KeyMismatchView address={address} onMatch={showConversation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  peer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
