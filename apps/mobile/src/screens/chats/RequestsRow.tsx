import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { createUseStyles, radius, useLargeText } from '../../theme';
import { rowStyles } from './RowFrame';

export function RequestsRow({ count }: { readonly count: number }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <Touchable onPress={() => navigation.navigate('Requests')} style={rowStyles.row}>
      <View style={styles.tile}>
        <Icon icon={Inbox} color="accentText" />
      </View>
      <Text variant="name" style={rowStyles.fill}>
        {t('requests', { count })}
      </Text>
      {!isLargeText && <Icon icon={ChevronRight} size={20} />}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
