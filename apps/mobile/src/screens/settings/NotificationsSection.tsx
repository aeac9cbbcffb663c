import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Section, Text, Touchable } from '../../components';
import { usePushState } from '../../store/usePushState';
import { spacing, useLargeText } from '../../theme';
import { describePushMethod, getPushHint } from './describe-push';
import { useNotificationPermission } from './useNotificationPermission';

/** A row's icon with the gaps around it, so that a hint starts under the row's title. */
const HINT_INDENT = spacing.lg + 22 + spacing.md;

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const push = usePushState();
  const { isGranted, changePermission } = useNotificationPermission();
  const pushHint = getPushHint(push, isGranted);
  const hasChoice = push.method?.kind !== 'background_refresh';
  const hintStyle = [styles.hint, !useLargeText() && styles.indented];

  return (
    <Section title={t('sections.notifications')}>
      <View>
        <ListRow
          icon={RadioTower}
          title={t('push.title')}
          value={push.method ? describePushMethod(push.method) : undefined}
          valueColor={push.phase === 'failed' ? 'warning' : 'textSecondary'}
          onPress={hasChoice ? () => navigation.navigate('PushMethod') : undefined}
        />
        {pushHint !== null && (
          <Text variant="caption" color="textSecondary" style={hintStyle}>
            {pushHint}
          </Text>
        )}
      </View>
      <View>
        <ListRow
          icon={isGranted === false ? BellOff : Bell}
          title={t('permission.title')}
          value={
            isGranted === undefined ? undefined : t(isGranted ? 'permission.on' : 'permission.off')
          }
          valueColor={isGranted ? 'textSecondary' : 'warning'}
          onPress={changePermission}
        />
        {isGranted === false && (
          <Touchable feedback="fade" onPress={changePermission} style={hintStyle}>
            <Text variant="caption" color="textSecondary">
              {t('push.closedAppHint')}
            </Text>
            <Text variant="caption" font="semibold" color="accentText">
              {t('permission.turnOn')}
            </Text>
          </Touchable>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  indented: { paddingStart: HINT_INDENT },
});
