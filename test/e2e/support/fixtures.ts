/* eslint-disable no-empty-pattern -- Playwright requires the pattern as a fixture's parameter. */
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { OnlinePhone } from '../../../dev/node/online-phone';
import { createInvite, type ServerDescription } from '../../../dev/servers/server-process';
import {
  startTemporaryServer,
  type TemporaryServer,
  type TemporaryServerOptions,
} from '../../../dev/servers/temporary-server';
import { type Environment, readEnvironment } from './environment';
import { openPreviewPage, type PreviewOptions, recordProblems } from './preview-page';

export { expect } from '@playwright/test';
export { createInvite } from '../../../dev/servers/server-process';

interface AccountOptions {
  /** Defaults to `servers.home`. */
  server?: ServerDescription;
  /** Registers with an invite for this role from the operator's command line. */
  role?: 'member' | 'moderator' | 'admin';
}

interface PhoneOptions
  extends PreviewOptions, Pick<BrowserContextOptions, 'colorScheme' | 'viewport'> {
  /** A peer whose accounts and chats move into the browser. The peer stops. */
  from?: OnlinePhone;
}

interface Fixtures {
  servers: Environment['servers'];
  /** Starts a server for this test alone, which the test may reconfigure and stop. */
  startServer(options?: TemporaryServerOptions): Promise<TemporaryServer>;
  /** The shipping client in Node, with one connected account. */
  createPeer(displayName: string, options?: AccountOptions): Promise<OnlinePhone>;
  /** Errors and warnings from the phones' consoles. The test fails unless it ends empty. */
  consoleProblems: string[];
  /** Opens the preview in a new browser context: a fresh install unless options give it data. */
  openPhone(options?: PhoneOptions): Promise<Page>;
  /** Opens a phone whose account exists already, so that it starts at the chat list. */
  openPhoneWithAccount(
    displayName: string,
    options?: AccountOptions & PhoneOptions,
  ): Promise<{ page: Page; address: string }>;
}

export const test = base.extend<Fixtures>({
  servers: ({}, use) => use(readEnvironment().servers),

  startServer: async ({}, use) => {
    const servers: TemporaryServer[] = [];
    await use(async (options) => {
      const server = await startTemporaryServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },

  createPeer: async ({ servers }, use) => {
    const peers: OnlinePhone[] = [];
    await use(async (displayName, { server = servers.home, role } = {}) => {
      const inviteCode = role && (await createInvite(server, role)).code;
      const peer = await OnlinePhone.create({ host: server.host, displayName, inviteCode });
      peers.push(peer);
      return peer;
    });
    await Promise.all(peers.map((peer) => peer.dispose()));
    expect(peers.flatMap((peer) => peer.errors)).toEqual([]);
  },

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'errors and warnings in the console').toEqual([]);
  },

  openPhone: async ({ browser, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ from, image, query, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordProblems(context, consoleProblems);
      return openPreviewPage(context, readEnvironment().previewUrl, {
        image: from ? await from.exportImage() : image,
        query: { insets: '', ...query },
      });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openPhoneWithAccount: async ({ createPeer, openPhone }, use) => {
    await use(async (displayName, { server, role, ...phoneOptions } = {}) => {
      const peer = await createPeer(displayName, { server, role });
      return { page: await openPhone({ ...phoneOptions, from: peer }), address: peer.address };
    });
  },
});
