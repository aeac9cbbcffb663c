import { HOUR, MINUTE, SECOND, flushMicrotasks } from '../support/fake-clock';
import type { WorldTemplate } from './account-templates';
import {
  createDeviceAndNetworkSteps,
  createMailboxSteps,
  createRestoreSteps,
  endFaults,
} from './fault-steps';
import { isLossless } from './profiles';
import type { SimulatedPhone } from './simulated-phone';
import { findContact, listMessages } from './stored-state';
import { createContactSteps, createMessagingSteps, sendText, unblockContact } from './user-actions';
import { World } from './world';

const STEP_COUNT = 28;
/** The upper bounds of the pause after a step. With 0, the next step interrupts its work. */
const PAUSE_LIMITS_MS = [0, 50, 500, 500, 3 * SECOND, 6 * SECOND];
/** Together they outlast the longest backoff and three hourly resend requests, twice over. */
const RECOVERY_WAITS_MS = [20 * SECOND, MINUTE, 10 * MINUTE, ...Array<number>(10).fill(HOUR)];

const SELECT_PENDING_WORK = `
  SELECT 1 FROM contacts
  WHERE account_id IN (SELECT account_id FROM blocks WHERE is_unblock_pending)
    OR status = 'accepted' AND id IN (
      SELECT contact_id FROM outbox
      UNION SELECT contact_id FROM messages WHERE type = 'placeholder' OR state = 'queued'
      UNION SELECT contact_id FROM processed_envelopes WHERE receipt_state = 'pending'
    )`;

async function performSteps(world: World) {
  const { clock, journal, profile, random } = world;
  const steps = Object.entries({
    ...createMessagingSteps(world),
    ...createDeviceAndNetworkSteps(world),
    ...(profile.hasContactActions && createContactSteps(world)),
    ...(profile.hasMailboxFaults && createMailboxSteps(world)),
    ...(profile.hasRestores && createRestoreSteps(world)),
  }).flatMap(([name, [weight, step]]) => Array.from({ length: weight }, () => ({ name, step })));
  const pairs = world.listPairs();
  // One conversation gets most of the steps, so that its faults overlap.
  const { phone: first, peer: second } = random.pickItem(pairs)!;
  const primaryPairs = [
    { phone: first, peer: second },
    { phone: second, peer: first },
  ];

  for (let stepCount = 0; stepCount < STEP_COUNT && journal.violations.length === 0;) {
    const { name, step } = random.pickItem(steps)!;
    const { phone, peer } = random.pickItem(random.drawBoolean(0.85) ? primaryPairs : pairs)!;
    if ((await step(phone, peer)) === false) continue;
    stepCount += 1;
    journal.recordEvent(name, `${phone.name}, ${peer.name}`);
    const pauseMs = random.drawInteger(random.pickItem(PAUSE_LIMITS_MS)!);
    if (pauseMs > 0) await clock.advance(pauseMs);
  }
}

async function isIdle(world: World, phone: SimulatedPhone) {
  if (!phone.isReady || world.getMailbox(phone).length > 0) return false;
  return (await phone.queryDatabase(SELECT_PENDING_WORK)).length === 0;
}

/** Only time passes: the clients must finish on their own timers. */
async function waitForRecovery(world: World) {
  for (const waitMs of RECOVERY_WAITS_MS) {
    const idleFlags = await Promise.all(world.phones.map((phone) => isIdle(world, phone)));
    if (idleFlags.every(Boolean) && world.traffic.pendingRequestCount === 0) return;
    await world.clock.jump(waitMs);
  }
  world.journal.checkInvariant(false, 'recovery does not end');
}

/** Unblocks everyone, and checks that each conversation that was used still works both ways. */
async function checkConversations(world: World) {
  const pairs = world
    .listPairs()
    .filter(
      ({ phone, peer }) =>
        findContact(phone.state, peer.address) ?? findContact(peer.state, phone.address),
    );
  for (const { phone, peer } of pairs) unblockContact(phone, peer);
  await flushMicrotasks();
  await waitForRecovery(world);
  for (const { phone, peer } of pairs) {
    sendText(world, phone, peer, 'last');
    await flushMicrotasks();
  }
  await waitForRecovery(world);
  for (const { phone, peer } of pairs) {
    const message = listMessages(phone.state, peer.address, 'out').at(-1);
    const body = `${phone.name}>${peer.name}#last`;
    const shownBodies = await peer.listBodies(phone);
    world.journal.checkInvariant(
      shownBodies.filter((each) => each === body).length === 1,
      `${body} is not shown once`,
    );
    world.journal.checkInvariant(message?.state === 'delivered', `${body} is not delivered`);
  }
}

/** Runs one seed and returns its journal. The same seed always gives the same journal. */
export async function runSeed(seed: number, template: WorldTemplate) {
  const world = new World(seed, template);
  const { clock, journal, phones } = world;
  try {
    journal.recordEvent(`profile.${world.profile.name}`, JSON.stringify(world.rates));
    for (const phone of phones) void phone.start();
    await performSteps(world);

    journal.addLine('faults end');
    await flushMicrotasks();
    endFaults(world);
    // Lets late requests and slow statements finish.
    await clock.jump(MINUTE);
    await waitForRecovery(world);
    if (isLossless(world.profile)) world.oracle.checkNothingIsLost();
    if (journal.violations.length === 0) await checkConversations(world);
    if (journal.violations.length === 0) world.oracle.checkFinalState();

    const { submissionCount } = world.traffic;
    await clock.jump(2 * HOUR);
    journal.checkInvariant(
      world.traffic.submissionCount === submissionCount,
      'envelopes are still sent after recovery has ended',
    );
    for (const { name, unexpectedErrors } of phones) {
      journal.checkInvariant(unexpectedErrors.length === 0, `${name}: ${unexpectedErrors[0]}`);
    }
    return journal;
  } finally {
    await Promise.all(phones.map((phone) => phone.dispose()));
  }
}
