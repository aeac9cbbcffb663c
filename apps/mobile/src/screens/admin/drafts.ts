import type { FederationMode } from '@waxwing/client';
import { shallow } from 'zustand/shallow';

import { DEFAULT_INVITE_VALUES, type InviteValues } from './invites/invite-form';

/** The input of the admin forms. The screen holds it, so that it outlives their sheets and tabs. */
export interface Drafts {
  readonly invite: InviteValues;
  /** One text for each mode, so that servers typed to be blocked are never offered to be allowed. */
  readonly domainLists: Partial<Record<FederationMode, string>>;
  readonly serverTest: { readonly host: string; readonly isTested: boolean };
}

export interface DraftsProps {
  readonly drafts: Drafts;
  readonly onChangeDrafts: (changes: Partial<Drafts>) => void;
}

export const INITIAL_DRAFTS: Drafts = {
  invite: DEFAULT_INVITE_VALUES,
  domainLists: {},
  serverTest: { host: '', isTested: false },
};

export function listUnsavedDrafts({ invite, domainLists, serverTest }: Drafts): (keyof Drafts)[] {
  const names: (keyof Drafts)[] = [];
  if (!shallow(invite, DEFAULT_INVITE_VALUES)) names.push('invite');
  if (Object.values(domainLists).some((text) => text.trim() !== '')) names.push('domainLists');
  if (serverTest.host.trim() !== '' && !serverTest.isTested) names.push('serverTest');
  return names;
}
