import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ClientError } from '@waxwing/client';
import { useEffect, useRef } from 'react';

import { showErrorToast, showToast, useCloseSheet } from '../../components';
import { describeError } from '../../i18n';
import { useAdminReload } from '../../store/admin-queries';

/** Runs a change and reloads the screen: also after a refusal, which means that it was stale. */
function useReloadingMutation<Input, Result>(
  runChange: (input: Input) => Promise<Result>,
  onSuccess: (result: Result, input: Input) => void,
  onError: (error: Error) => void,
): UseMutationResult<Result, Error, Input> {
  const reload = useAdminReload();
  return useMutation({
    mutationFn: async (input: Input) => {
      const result = await runChange(input);
      await reload();
      return result;
    },
    onSuccess,
    onError: (error) => {
      if (error instanceof ClientError && !error.isRetryable) void reload();
      onError(error);
    },
  });
}

/** A change on the server whose result is a toast. */
export function useAdminAction<Input>(
  runChange: (input: Input) => Promise<void>,
  describeSuccess: (input: Input) => string,
): UseMutationResult<void, Error, Input> {
  return useReloadingMutation(
    runChange,
    (_result, input) => showToast(describeSuccess(input)),
    showErrorToast,
  );
}

/**
 * A change from a form inside a `Sheet`. Success closes the sheet and then calls `onDone`. The form
 * shows a failure itself, unless the user has closed the sheet in the meantime.
 */
export function useSheetAction<Input, Result>(
  runChange: (input: Input) => Promise<Result>,
  onDone: (result: Result) => void,
  describeFailure = describeError,
): { submit: (input: Input) => void; isBusy: boolean; errorMessage: string | null } {
  const closeSheet = useCloseSheet();
  const isMounted = useRef(false);
  // Set before the next render, so that a double tap makes one request.
  const isSubmitted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutate, isPending, isSuccess, error } = useReloadingMutation(
    runChange,
    (result) => (isMounted.current ? closeSheet(() => onDone(result)) : onDone(result)),
    (failure) => {
      isSubmitted.current = false;
      if (!isMounted.current) showToast(describeFailure(failure), 'error');
    },
  );
  return {
    submit: (input) => {
      if (!isSubmitted.current) mutate(input);
      isSubmitted.current = true;
    },
    isBusy: isPending || isSuccess,
    errorMessage: error && describeFailure(error),
  };
}
