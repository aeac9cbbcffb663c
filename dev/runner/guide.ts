import { devServers } from './dev-servers';
import { METRO_PORT } from './metro';

/** What `npm run dev` prints once everything is ready. */
export function formatGuide(previewUrl: string): string {
  const { home, remote } = devServers;
  return `
Waxwing is running. Each link is a phone of its own, and two tabs can chat.

  ${previewUrl}/               a fresh phone: connect it to ${home.host}
  ${previewUrl}/?profile=two   another fresh phone (any name works)
  ${previewUrl}/?demo=alex     Alex: admin of ${home.host}, with a second account
  ${previewUrl}/?demo=mara     Mara: on ${remote.host}, chats with Alex
  ${previewUrl}/?demo=noor     Noor: moderator of ${home.host}

  Servers   ${home.host} and ${remote.host}, federated
  Metro     localhost:${METRO_PORT}, for a debug build on a phone or an emulator

Data is kept between runs; "npm run dev -- --reset" deletes it. Ctrl-C stops everything.`;
}
