import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components';
import { describeError } from '../../i18n';
import { spacing, useLargeText } from '../../theme';
import { QueryFallback } from '../common/QueryFallback';

interface QueryViewProps<Data> {
  readonly query: UseQueryResult<Data>;
  readonly errorTitle: string;
  readonly children: (data: Data) => ReactElement | null;
}

/** Draws `children` once the query has data. A failed reload keeps them, under a warning. */
export function QueryView<Data>({
  query,
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  // The banner does not scroll, so with large text it has no room for the cause.
  const showsCause = !useLargeText();
  const { data, error, refetch } = query;
  if (data === undefined) return <QueryFallback query={query} errorTitle={errorTitle} />;
  return (
    <>
      {error && (
        <Banner
          isAnnounced
          icon={CircleAlert}
          message={
            showsCause ? t('outOfDateWithCause', { cause: describeError(error) }) : t('outOfDate')
          }
          action={{ label: t('common:tryAgain'), onPress: () => void refetch() }}
          style={styles.banner}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
});
