import type { Contact } from '@waxwing/client';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { isolateText } from '../../../i18n';
import { spacing } from '../../../theme';
import type { RequestAction, StartRequestAction } from './useRequestActions';

interface RequestButtonsProps {
  readonly contact: Contact;
  readonly onAction: StartRequestAction;
}

/** Accept, Decline, Block and Report. It has no state, so a recycled row can hold it. */
export function RequestButtons({ contact, onAction }: RequestButtonsProps): ReactElement {
  const { t } = useTranslation('requests');

  const getButtonProps = (action: RequestAction): ComponentProps<typeof Button> => ({
    label: t(action),
    accessibilityLabel: t('actionLabel', { action: t(action), name: isolateText(contact.name) }),
    isCompact: true,
    onPress: () => onAction(action, contact),
  });

  return (
    <View style={styles.buttons}>
      <View style={styles.main}>
        <Button style={styles.half} {...getButtonProps('accept')} />
        <Button style={styles.half} variant="secondary" {...getButtonProps('decline')} />
      </View>
      <View style={styles.protective}>
        <Button variant="dangerText" icon={Ban} {...getButtonProps('block')} />
        <Button variant="dangerText" icon={Flag} {...getButtonProps('report')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
  main: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
  protective: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
