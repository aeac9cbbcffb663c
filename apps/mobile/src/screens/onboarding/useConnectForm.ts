import { useMutation } from '@tanstack/react-query';
import { fetchServerInfo, type ServerInfo } from '@waxwing/client';
import { normalizeHost, type JoinLink } from '@waxwing/protocol';
import { useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { describeTypedHostError } from '../../i18n';
import { createAccount } from '../../store/create-account';
import { useServices } from '../../store/useServices';
import { findJoinLink, getErrorField, type ConnectValues } from '../common/accounts/account-form';

export interface ConnectForm {
  readonly form: UseFormReturn<ConnectValues>;
  /** The server field in canonical form, or null if it holds no host. */
  readonly host: string | null;
  /** The invite link that filled in the form, for as long as the form names its server. */
  readonly invite: JoinLink | null;
  readonly serverInfo: ServerInfo | undefined;
  /** The state of the request for `host`. */
  readonly lookupStatus: 'idle' | 'pending' | 'error' | 'success';
  readonly lookupError: string | undefined;
  readonly isSubmitting: boolean;
  /** Fills in the form if `text` holds an invite link, and returns whether it did. */
  readonly applyLink: (text: string) => boolean;
  /** Like `applyLink`, but only for a paste: a link being typed is valid before it is complete. */
  readonly applyPastedLink: (previousText: string, text: string) => boolean;
  readonly lookUpServer: () => void;
  /** For moving on to another field. That confirms a typed host, but not one from a link. */
  readonly confirmTypedServer: () => void;
  readonly submitForm: () => void;
}

/** The state of the form. It contacts a host only after the user has confirmed that host. */
export function useConnectForm(): ConnectForm {
  const services = useServices();
  const form = useForm<ConnectValues>({
    defaultValues: { server: '', inviteCode: '', displayName: '' },
  });
  const [appliedLink, setAppliedLink] = useState<JoinLink | null>(null);
  // Set before the next render, because a second submission would create a second identity.
  const hasPendingSubmission = useRef(false);
  const host = normalizeHost(useWatch({ control: form.control, name: 'server' }));
  const invite = appliedLink?.host === host ? appliedLink : null;

  const lookup = useMutation({
    mutationFn: (lookupHost: string) => fetchServerInfo(services.platform, lookupHost),
  });
  const currentLookup = lookup.variables === host ? lookup : undefined;

  function applyLink(text: string): boolean {
    const link = findJoinLink(text);
    if (link === null) return false;
    form.setValue('server', link.host);
    form.setValue('inviteCode', link.inviteCode ?? '');
    form.clearErrors(['server', 'inviteCode']);
    setAppliedLink(link);
    return true;
  }

  function lookUpServer(): void {
    if (host === null) {
      void form.trigger('server');
    } else {
      form.clearErrors('server');
      lookup.mutate(host);
    }
  }

  function confirmTypedServer(): void {
    const text = form.getValues('server');
    if (text !== '' && !applyLink(text) && invite === null && !currentLookup) lookUpServer();
  }

  async function registerAccount({ inviteCode, displayName }: ConnectValues): Promise<void> {
    if (host === null) return;
    try {
      // The server's policy then stays on screen to explain a refusal.
      if (!currentLookup?.isSuccess) await lookup.mutateAsync(host);
      const contactAddress = invite?.contactAddress ?? null;
      await createAccount(services, { host, inviteCode, displayName }, contactAddress, () =>
        form.reset(form.getValues()),
      );
    } catch (error) {
      form.setError(
        getErrorField(error),
        { message: describeTypedHostError(error) },
        { shouldFocus: true },
      );
    }
  }

  async function submitForm(): Promise<void> {
    if (hasPendingSubmission.current || applyLink(form.getValues('server'))) return;
    hasPendingSubmission.current = true;
    await form.handleSubmit(registerAccount)();
    hasPendingSubmission.current = false;
  }

  return {
    form,
    host,
    invite,
    serverInfo: currentLookup?.data,
    lookupStatus: currentLookup?.status ?? 'idle',
    lookupError: currentLookup?.isError ? describeTypedHostError(currentLookup.error) : undefined,
    isSubmitting: form.formState.isSubmitting,
    applyLink,
    applyPastedLink: (previousText, text) =>
      Math.abs(text.length - previousText.length) > 1 && applyLink(text),
    lookUpServer,
    confirmTypedServer,
    submitForm: () => void submitForm(),
  };
}
