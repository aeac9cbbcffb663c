import { parseLink, parsePeerInput } from '@waxwing/protocol';

import type { ScanPurpose } from '../../navigation/routes';

export type ScanRejection = 'foreignCode' | 'expectedInvite' | 'expectedContact';

/** `value` is an invite link for the purpose `invite`, and a full address otherwise. */
export type ScannedCode = { readonly value: string } | { readonly rejection: ScanRejection };

/** Decides whether `text` is the kind of code that `purpose` needs. */
export function readScannedCode(purpose: ScanPurpose['purpose'], text: string): ScannedCode {
  const isInvite = parseLink(text)?.kind === 'join';
  // An alias is not accepted, because any five letters and any short e-mail address look like one.
  const input = parsePeerInput(text);
  const address = input?.kind === 'address' ? input.address : null;

  if (!isInvite && address === null) return { rejection: 'foreignCode' };
  if (purpose === 'invite') return isInvite ? { value: text } : { rejection: 'expectedInvite' };
  return address === null ? { rejection: 'expectedContact' } : { value: address };
}
