import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, Text } from '../../../components';
import { createUseStyles, radius } from '../../../theme';

interface DomainRowProps {
  readonly domain: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  /** Absent in a read-only list. */
  readonly onRemove?: (domain: string) => void;
}

/** One row of a card. The list is too long for a `Section`, which draws every row. */
export const DomainRow = memo(function DomainRow({
  domain,
  isFirst,
  isLast,
  onRemove,
}: DomainRowProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        title={<Text variant="mono">{domain}</Text>}
        action={
          onRemove && {
            icon: X,
            label: t('removeLabel', { domain }),
            onPress: () => onRemove(domain),
          }
        }
      />
    </View>
  );
});

const useStyles = createUseStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
