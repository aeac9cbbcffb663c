import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorView, LoadingView } from '../../components';
import { describeError } from '../../i18n';

interface QueryViewProps<Data> {
  readonly query: UseQueryResult<Data>;
  readonly errorTitle: string;
  readonly children: (data: Data) => ReactElement | null;
}

/** Draws `children` once the query has data. A failed reload keeps them, with any typed text. */
export function QueryView<Data>({
  query: { data, error, refetch },
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactElement | null {
  if (data !== undefined) return children(data);
  if (error === null) return <LoadingView />;
  return (
    <ErrorView title={errorTitle} message={describeError(error)} onRetry={() => void refetch()} />
  );
}
