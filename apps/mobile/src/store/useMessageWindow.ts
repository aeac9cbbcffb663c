import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MessageWindow } from '@waxwing/client';
import { useState } from 'react';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';
import { createRange, extendRange } from './window-range';

/** Where a list opens: at the end, at the unread divider, or at a highlighted message. */
export interface ScrollTarget {
  readonly kind: 'latest' | 'unread' | 'message';
  readonly sequence: number;
}

export interface OpenWindow extends MessageWindow {
  readonly target: ScrollTarget;
  /** Increases with each `openAt`, so that the list knows when to remount. */
  readonly generation: number;
}

export interface MessageWindowControls {
  /** Undefined until the first read. It keeps its value while another range is being read. */
  readonly window: OpenWindow | undefined;
  /** Whether `window` is about to be replaced by the result of `openAt`. */
  readonly isOpening: boolean;
  readonly error: Error | null;
  readonly loadPage: (side: 'older' | 'newer') => void;
  /** Reads the window around `target`, as a new generation. */
  readonly openAt: (target: ScrollTarget) => void;
  readonly reload: () => void;
}

/** The part of a conversation that is in memory. A change reads only this part again. */
export function useMessageWindow(
  contactId: number,
  initialTarget: ScrollTarget,
): MessageWindowControls {
  const client = useClient();
  const [request, setRequest] = useState({
    range: createRange(initialTarget.sequence),
    target: initialTarget,
    generation: 0,
  });
  const { range, target, generation } = request;
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'window', request),
    queryFn: async (): Promise<OpenWindow> => ({
      ...(await client.messages.readWindow(contactId, range)),
      target,
      generation,
    }),
    placeholderData: keepPreviousData,
  });

  function loadPage(side: 'older' | 'newer'): void {
    const hasPage = side === 'older' ? data?.hasOlder : data?.hasNewer;
    if (!data || !hasPage || isPlaceholderData) return;
    const nextRequest = { ...request, range: extendRange(range, data, side) };
    // A call from an earlier render is dropped, so that it cannot undo `openAt`.
    setRequest((current) => (current === request ? nextRequest : current));
  }

  return {
    window: data,
    isOpening: data?.generation !== generation,
    error,
    loadPage,
    openAt: (nextTarget) =>
      setRequest((current) => ({
        range: createRange(nextTarget.sequence),
        target: nextTarget,
        generation: current.generation + 1,
      })),
    reload: () => void refetch(),
  };
}
