import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorView, LoadingView } from '../../components';
import { describeError } from '../../i18n';

interface QueryFallbackProps {
  readonly query: UseQueryResult;
  readonly errorTitle: string;
}

/** The loading or error state of a `query` that has no data. */
export function QueryFallback({
  query: { error, refetch },
  errorTitle,
}: QueryFallbackProps): ReactElement {
  if (error === null) return <LoadingView />;
  return (
    <ErrorView title={errorTitle} message={describeError(error)} onRetry={() => void refetch()} />
  );
}
