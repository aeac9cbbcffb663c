import { getAccountId } from '@waxwing/protocol';
import type { ApiSchemas, Role } from '../api/schemas';
import type { Page } from '../page';
import type { Database } from '../storage/database';
import type { AdminRequester } from './admin-requester';
import { reportPageSchema, userPageSchema, type ReportRecord, type UserRecord } from './schemas';

/** The server refuses a longer query. */
const MAX_QUERY_LENGTH = 2048;

/** A name that an unaccepted sender chose is left out, because anyone can claim any name. */
const SELECT_CONTACT_NAMES = `
  SELECT address, coalesce(nickname, iif(status = 'accepted', received_name, NULL)) AS name
  FROM contacts WHERE address IN (SELECT value FROM json_each(?))`;

export type ReportFilter = ApiSchemas['ReportFilter'];

export interface ServerUser extends UserRecord {
  /** The name among this account's own contacts. Servers know no names. */
  readonly contactName: string | null;
}

/** An account that has been deleted since it was reported. */
export interface DeletedUser extends Pick<ServerUser, 'address' | 'contactName'> {
  readonly isDeleted: true;
}

export interface Report extends Omit<ReportRecord, 'reportedAddress' | 'reportedUser'> {
  readonly reportedUser: ServerUser | DeletedUser;
  readonly reporterName: string | null;
}

/** The accounts of the server, and the reports about them. Lists are newest first. */
export class ModerationService {
  constructor(
    private readonly requester: AdminRequester,
    private readonly database: Database,
  ) {}

  /** `typedQuery` is the start of an alias, or any text that holds an address. */
  async listUsers(
    typedQuery: string,
    cursor: string | null = null,
  ): Promise<Page<ServerUser, string>> {
    const query = { query: typedQuery.trim().slice(0, MAX_QUERY_LENGTH), cursor };
    const request = { method: 'GET', path: '/users', query } as const;
    const { items, nextCursor } = await this.requester.sendRequest(request, userPageSchema);
    const getName = await this.loadContactNames(items.map(({ address }) => address));
    return {
      items: items.map((user) => ({ ...user, contactName: getName(user.address) })),
      nextCursor,
    };
  }

  setUserRole(address: string, role: Role): Promise<void> {
    const path = `/users/${getAccountId(address)}/role`;
    return this.requester.sendCommand({ method: 'PUT', path, body: { role } });
  }

  setUserSuspension(address: string, suspended: boolean): Promise<void> {
    const path = `/users/${getAccountId(address)}/suspension`;
    return this.requester.sendCommand({ method: 'PUT', path, body: { suspended } });
  }

  async listReports(
    status: ReportFilter,
    cursor: string | null = null,
  ): Promise<Page<Report, string>> {
    const request = { method: 'GET', path: '/reports', query: { status, cursor } } as const;
    const { items, nextCursor } = await this.requester.sendRequest(request, reportPageSchema);
    const getName = await this.loadContactNames(
      items.flatMap((report) => [report.reporterAddress, report.reportedAddress]),
    );
    return {
      items: items.map(({ reportedAddress: address, reportedUser, ...report }) => ({
        ...report,
        reportedUser: {
          ...(reportedUser ?? { address, isDeleted: true }),
          contactName: getName(address),
        },
        reporterName: getName(report.reporterAddress),
      })),
      nextCursor,
    };
  }

  dismissReport(reportId: number): Promise<void> {
    return this.requester.sendCommand({ method: 'POST', path: `/reports/${reportId}/dismiss` });
  }

  /** Also closes every other open report about that user. */
  suspendReportedUser(reportId: number): Promise<void> {
    return this.requester.sendCommand({ method: 'POST', path: `/reports/${reportId}/suspend` });
  }

  private async loadContactNames(addresses: string[]): Promise<(address: string) => string | null> {
    const rows = await this.database.runQueries((queries) =>
      queries.getRows<{ address: string; name: string | null }>(
        SELECT_CONTACT_NAMES,
        JSON.stringify(addresses),
      ),
    );
    const nameByAddress = new Map(rows.map(({ address, name }) => [address, name]));
    return (address) => nameByAddress.get(address) ?? null;
  }
}
