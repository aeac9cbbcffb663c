import {
  computeSafetyNumber,
  MAX_REPORT_NOTE_LENGTH,
  parsePeerInput,
  replaceInvalidCharacters,
} from '@waxwing/protocol';
import type { ApiSchemas } from '../api/schemas';
import type { ClientContext } from '../context';
import { checkTextLength, parseOptionalName } from '../text-input';
import type { Contact } from './contact';
import { findIdentityKey, getContact, setContactFlag, setContactName } from './contact-table';
import { findLookAlikes, type LookAlike } from './look-alike';

export interface ContactProfile extends Contact {
  /** 60 digits. Null while nothing from this contact has been decrypted and no key was fetched. */
  readonly safetyNumber: string | null;
  readonly lookAlike: LookAlike | null;
}

export type VerificationResult = 'match' | 'mismatch' | 'not_a_contact_code';

export type ReportReason = ApiSchemas['ReportReason'];

/** One contact's profile. Everything here stays on the phone, except a report. */
export class ContactService {
  constructor(private readonly context: ClientContext) {}

  getProfile(contactId: number): Promise<ContactProfile> {
    const { database, platform, identity } = this.context;
    return database.runQueries(async (queries) => {
      const contact = await getContact(queries, contactId);
      const identityKey = await findIdentityKey(queries, contactId);
      const safetyNumber =
        identityKey && computeSafetyNumber(platform.crypto, identity.identityKey, identityKey);
      const lookAlike = (await findLookAlikes(queries, [contact])).get(contactId) ?? null;
      return { ...contact, safetyNumber, lookAlike };
    });
  }

  /** Text with nothing visible clears the nickname. */
  async setNickname(contactId: number, text: string): Promise<void> {
    const nickname = parseOptionalName(text);
    await this.context.database.runTransaction((transaction) =>
      setContactName(transaction, contactId, 'nickname', nickname),
    );
  }

  setVerified(contactId: number, isVerified: boolean): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      setContactFlag(transaction, contactId, 'is_verified', isVerified),
    );
  }

  /** Marks the contact as verified if `text` is the code of exactly this address. */
  async verifyScannedCode(contactId: number, text: string): Promise<VerificationResult> {
    const input = parsePeerInput(text);
    if (input?.kind !== 'address') return 'not_a_contact_code';
    if (input.address !== (await this.getAddress(contactId))) return 'mismatch';
    await this.setVerified(contactId, true);
    return 'match';
  }

  /** Sends a report, with no messages, to the admins of the contact's server. */
  async reportContact(contactId: number, reason: ReportReason, text: string): Promise<void> {
    const note = replaceInvalidCharacters(text).trim();
    checkTextLength(note, MAX_REPORT_NOTE_LENGTH);
    const reportedAddress = await this.getAddress(contactId);
    await this.context.api.submitReport({ reportedAddress, reason, note: note || undefined });
  }

  private getAddress(contactId: number): Promise<string> {
    return this.context.database.runQueries(
      async (queries) => (await getContact(queries, contactId)).address,
    );
  }
}
