import { hasErrorCode } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppBar,
  Button,
  DiscardGuard,
  ListRow,
  Screen,
  Section,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useClient } from '../../store/useClient';
import { BlockedNotice } from './BlockedNotice';
import { describeLookupError, describeLookupTarget } from './lookup-text';
import { PeerCard } from './PeerCard';
import { usePeerLookup } from './usePeerLookup';

export function NewChatScreen({ navigation, route }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation('newChat');
  const ownHost = getHost(useClient().address);
  const { params } = route;
  const { text, peer, error, isPending, isFinished, changeText, findPeer, openChat } =
    usePeerLookup(navigation, params?.input ?? '');
  const hasTypedText = text.trim() !== '' && text !== params?.input;

  // Each scan or link gives a new `params` object, so a repeated code fills the field again.
  const fillField = useEffectEvent(changeText);
  useEffect(() => {
    if (params?.input !== undefined) fillField(params.input);
  }, [params]);

  const openScanner = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Scanner', { purpose: 'contact' });
  };
  const blockedContactId = hasErrorCode(error, 'blocked') ? error.details.contactId : undefined;
  const isBlocked = blockedContactId !== undefined;
  return (
    <Screen
      header={<AppBar title={t('title')} onBack={navigation.goBack} />}
      footer={peer && <Button label={t('openChat')} isLoading={isPending} onPress={openChat} />}
    >
      <TextField
        label={t('fieldLabel')}
        value={text}
        isMono
        hint={peer || isBlocked ? undefined : describeLookupTarget(text, ownHost)}
        error={error && !isBlocked ? describeLookupError(error, text) : null}
        action={{ icon: ScanLine, label: t('scan'), onPress: openScanner }}
        autoFocus={params?.input === undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="search"
        onChangeText={changeText}
        onSubmitEditing={findPeer}
      />
      {isBlocked && <BlockedNotice contactId={blockedContactId} onUnblocked={findPeer} />}
      {/* Find is not in the footer, where the second tap of a double tap would open the chat. */}
      {!peer && !isBlocked && <Button label={t('find')} isLoading={isPending} onPress={findPeer} />}
      {peer ? (
        <PeerCard peer={peer} />
      ) : (
        <Section title={t('inPerson')}>
          <ListRow icon={ScanLine} title={t('scanTheirCode')} hasChevron onPress={openScanner} />
          <ListRow
            icon={QrCode}
            title={t('showMyCode')}
            hasChevron
            onPress={() => navigation.navigate('Identity')}
          />
        </Section>
      )}
      <DiscardGuard
        hasUnsavedText={hasTypedText && !isFinished}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </Screen>
  );
}
