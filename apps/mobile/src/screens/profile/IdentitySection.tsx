import type { Contact } from '@waxwing/client';
import { formatShortAddress, getAlias, getHost } from '@waxwing/protocol';
import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressText, ListRow, Section, showToast, Text } from '../../components';
import { useClient } from '../../store/useClient';
import { useServices } from '../../store/useServices';
import { NicknameRow } from './NicknameRow';

/** The nickname, the full address and the alias. */
export function IdentitySection({ contact }: { readonly contact: Contact }): ReactElement {
  const { t } = useTranslation('profile');
  const { clipboard } = useServices().platform;
  const { address } = contact;
  // A bare alias is looked up on the user's own server, where it would name someone else.
  const isOnOwnServer = getHost(address) === getHost(useClient().address);
  const usableAlias = isOnOwnServer ? getAlias(address) : formatShortAddress(address);
  const copyText = (text: string, confirmation: string): void => {
    clipboard.copyText(text);
    showToast(confirmation);
  };
  return (
    <Section>
      <NicknameRow contact={contact} />
      <ListRow
        icon={AtSign}
        title={<AddressText address={address} />}
        action={{
          icon: Copy,
          label: t('copyAddress'),
          onPress: () => copyText(address, t('addressCopied')),
        }}
      />
      <ListRow
        icon={Hash}
        title={t('alias')}
        trailing={<Text variant="mono">{getAlias(address)}</Text>}
        action={{
          icon: Copy,
          label: t('copyAlias'),
          onPress: () => copyText(usableAlias, t('aliasCopied')),
        }}
      />
    </Section>
  );
}
