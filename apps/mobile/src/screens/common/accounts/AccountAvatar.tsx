import { getAccountId } from '@waxwing/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Icon } from '../../../components';
import { createUseStyles, radius } from '../../../theme';

interface AccountAvatarProps {
  /** Null for an account whose key could not be read. */
  readonly address: string | null;
  readonly size: number;
}

export function AccountAvatar({ address, size }: AccountAvatarProps): ReactElement {
  const styles = useStyles();
  if (address !== null) return <Avatar accountId={getAccountId(address)} size={size} />;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon icon={KeyRound} size={20} color="warning" />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.warningBackground,
  },
}));
