import { getAccountId } from '@waxwing/protocol';

import type { FederationRules, Role, Route, StandInServer } from '../../../test/stand-in';
import { pressControl } from './interactions';
import { createEnvironment, renderApp } from './render-app';

const TIME = '2026-01-04T09:38:00Z';

/** Only what the screens read and write. The rules of these routes are tested on real servers. */
function addAdminRoutes(server: StandInServer) {
  const { state } = server;
  const invites: { createdBy: string }[] = [];
  const describeUser = (address: string) => ({ ...state.accounts[address], registeredAt: TIME });
  const createPage = (items: object[]) => ({ items, nextCursor: null });
  const getAddress = (accountId?: string) =>
    Object.keys(state.accounts).find((address) => getAccountId(address) === accountId)!;
  const handlers: Record<string, Route['handle']> = {
    'GET /policy': () => ({ registrationPolicy: state.registrationPolicy }),
    'PUT /policy': ({ body }) => (Object.assign(state, body), body),
    'GET /federation': () => state.federation,
    'PUT /federation': ({ body }) => (state.federation = body as FederationRules),
    'GET /invites': ({ caller }) =>
      createPage(
        invites.map((invite) => (invite.createdBy === caller ? invite : { ...invite, code: null })),
      ),
    'POST /invites': ({ body, caller }) => {
      const invite = { id: 1, code: '7KQ4-M2XD-9WTB', state: 'active', uses: 0, expiresAt: null };
      invites.push({ ...invite, codePrefix: '7KQ4', createdBy: caller, ...(body as object) });
      return invites.at(-1);
    },
    'POST /invites/1/revoke': () => Object.assign(invites[0]!, { state: 'revoked' }),
    'GET /users': () => createPage(Object.keys(state.accounts).map(describeUser)),
    'PUT /users/{accountId}/{field}': ({ parameters, body }) =>
      server.updateAccount(getAddress(parameters.accountId), body as object),
    'GET /reports': ({ parameters }) =>
      createPage(
        state.reports
          .map((report, id) => ({
            ...report,
            id,
            createdAt: TIME,
            reportedUser: state.accounts[report.reportedAddress]
              ? describeUser(report.reportedAddress)
              : null,
          }))
          .filter(({ status }) => (status === 'open') === (parameters.status === 'open')),
      ),
    'POST /reports/{id}/dismiss': ({ parameters }) => {
      state.reports[Number(parameters.id)]!.status = 'dismissed';
    },
  };
  for (const [route, handle] of Object.entries(handlers)) {
    const [method, path] = route.split(' ') as [Route['method'], string];
    server.addRoute({ method, path: `/admin${path}`, access: 'moderator', handle });
  }
}

/** Alice has `role` on the home server, where her contact Bob is a member. */
export async function createStaffChat(role: Role = 'admin') {
  const environment = createEnvironment();
  const server = environment.home;
  const { alice, bob } = await environment.createChat(server);
  addAdminRoutes(server);
  server.updateAccount(alice.address, { role });
  await alice.client.account.refreshProfile();
  return { environment, server, alice, bob };
}

export async function renderAdminTab(phone: Parameters<typeof renderApp>[0], tab: string) {
  const app = await renderApp(phone, { route: { name: 'Admin' } });
  await pressControl(tab, 'tab');
  return app;
}
