import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, Touchable } from '../../components';
import { createUseStyles, radius, spacing } from '../../theme';

interface JumpButtonProps {
  readonly unreadCount: number;
  readonly onPress: () => void;
}

/** Floats over the list while it is away from the latest message. */
export function JumpButton({ unreadCount: count, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t('jumpToLatestUnread', { count }) : t('jumpToLatest')}
      onPress={onPress}
      feedback="fade"
      style={styles.button}
    >
      <Icon icon={ChevronDown} color="textPrimary" />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    position: 'absolute',
    end: 14,
    bottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  badge: { position: 'absolute', top: -spacing.md },
}));
