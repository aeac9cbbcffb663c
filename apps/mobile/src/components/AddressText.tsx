import { getAccountId, getAlias, getHost } from '@waxwing/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface AddressTextProps {
  /** A full address, `accountId@host`. */
  readonly address: string;
  readonly align?: 'center';
}

/** A full address, never truncated: the alias is highlighted and the host has its own line. */
export function AddressText({ address, align }: AddressTextProps): ReactElement {
  const alias = getAlias(address);
  return (
    <View accessible>
      <Text variant="mono" align={align}>
        <Text variant="mono" font="monoMedium" color="accentText">
          {alias}
        </Text>
        {getAccountId(address).slice(alias.length)}
      </Text>
      <Text variant="mono" color="textSecondary" align={align}>
        {`@${getHost(address)}`}
      </Text>
    </View>
  );
}
