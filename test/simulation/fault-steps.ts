import { Buffer } from 'node:buffer';

import type { StandInServer, StoredEnvelope } from '../stand-in';
import { HOUR, MINUTE, SECOND } from '../support/fake-clock';
import type { SimulatedPhone } from './simulated-phone';
import type { Step, WeightedSteps } from './user-actions';
import type { World } from './world';

const MAX_OPERATION_COUNT_UNTIL_KILL = 60;
const MAX_CLOCK_OFFSET_MS = 3 * HOUR;
const MAX_OUTAGE_MS = 20 * SECOND;
const MAX_SUSPENSION_MS = 45 * MINUTE;

/** Ends what the steps below leave in force. Clocks stay wrong, and half-open sockets stay. */
export function endFaults({ rates, servers, phones }: World) {
  Object.assign(rates, { requestFault: 0, slowStatement: 0, maxLatencyMs: 0 });
  for (const server of servers) server.start();
  for (const phone of phones) {
    phone.isDiskFull = false;
    phone.operationCountUntilKill = Infinity;
    phone.connection.goOnline();
    if (phone.isRunning) phone.clients[0]?.setForeground(true);
    else void phone.start();
  }
}

export function createDeviceAndNetworkSteps(world: World): WeightedSteps {
  const { clock, random } = world;
  const scheduleEnd = (end: () => void) =>
    void clock.setTimer(end, random.drawInteger(MAX_OUTAGE_MS));
  const findSocket = ({ connection }: SimulatedPhone) =>
    connection.sockets.find(({ isOpen, isHalfOpen }) => isOpen && !isHalfOpen);

  const scheduleKill: Step = (phone) => {
    phone.operationCountUntilKill = 1 + random.drawInteger(MAX_OPERATION_COUNT_UNTIL_KILL);
  };
  const fillDisk: Step = (phone) => {
    phone.isDiskFull = true;
    scheduleEnd(() => (phone.isDiskFull = false));
  };
  const skewClock: Step = (phone) => {
    phone.clock.offsetMs = random.drawInteger(2 * MAX_CLOCK_OFFSET_MS) - MAX_CLOCK_OFFSET_MS;
  };
  const goOffline: Step = (phone) => {
    phone.connection.goOffline();
    // The system does not always report that the network is back.
    const isReported = random.drawBoolean(0.7);
    scheduleEnd(() => (isReported ? void phone.goOnline() : phone.connection.goOnline()));
  };
  const stopServer: Step = (phone) => {
    const server = world.getServer(phone);
    server.stop();
    scheduleEnd(() => server.start());
  };
  const cutSocket: Step = (phone) => {
    const socket = findSocket(phone);
    return socket !== undefined && socket.emitClose();
  };
  const makeSocketHalfOpen: Step = (phone) => {
    const socket = findSocket(phone);
    return socket !== undefined && (socket.isHalfOpen = true);
  };
  const setForeground: Step = (phone) =>
    phone.isReady && phone.client.setForeground(random.drawBoolean(0.5));
  const wakeApp: Step = (phone) =>
    phone.isReady && phone.startAction((client) => client.synchronizeOnce());

  return {
    'device.schedule_kill': [7, scheduleKill],
    'device.launch': [30, (phone) => !phone.isRunning && void phone.start()],
    'device.fill_disk': [2, fillDisk],
    'device.set_foreground': [2, setForeground],
    'device.wake': [2, wakeApp],
    'fault.clock_skew': [2, skewClock],
    'fault.offline': [3, goOffline],
    'fault.server_down': [1, stopServer],
    'fault.socket_cut': [4, cutSocket],
    'fault.socket_half_open': [2, makeSocketHalfOpen],
    'fault.suspension': [1, () => clock.jump(random.drawInteger(MAX_SUSPENSION_MS))],
  };
}

/** An id is damaged once at most, because the protocol bounds how often a message is resent. */
export function createMailboxSteps(world: World): WeightedSteps {
  const { random } = world;
  const damagedIds = new Set<string>();

  function createDamageStep(
    damage: (envelope: StoredEnvelope, mailbox: StoredEnvelope[]) => void,
  ): Step {
    return (phone) => {
      const mailbox = world.getMailbox(phone);
      const envelope = random.pickItem(mailbox.filter(({ id }) => !damagedIds.has(id)));
      if (!envelope) return false;
      damagedIds.add(envelope.id);
      world.journal.addLine(`damaged: ${envelope.kind} ${envelope.id}`);
      damage(envelope, mailbox);
    };
  }

  const corruptEnvelope = createDamageStep((envelope) => {
    const bytes = Buffer.from(envelope.ciphertext, 'base64');
    // Half of the bit flips hit the first 150 bytes, which hold the header.
    const index = random.drawInteger(random.drawBoolean(0.5) ? 150 : bytes.length);
    bytes[index]! ^= 1 << random.drawInteger(8);
    envelope.ciphertext = bytes.toString('base64');
  });
  const dropEnvelope = createDamageStep((envelope, mailbox) =>
    mailbox.splice(mailbox.indexOf(envelope), 1),
  );
  const reverseMailbox: Step = (phone) => {
    const mailbox = world.getMailbox(phone);
    return mailbox.length > 1 && void mailbox.reverse();
  };
  const replayEnvelope: Step = (phone, peer) => {
    const request = random.pickItem(
      peer.connection
        .findRequests('POST /messages')
        .filter(({ body }) => body.includes(phone.address)),
    );
    if (!request) return false;
    const [envelope] = JSON.parse(request.body).envelopes;
    world.oracle.recordAcceptance(envelope.id);
    world.getServer(phone).addEnvelope(phone.address, { ...envelope, sender: peer.address });
  };

  return {
    'fault.corrupted_envelope': [25, corruptEnvelope],
    'fault.dropped_envelope': [10, dropEnvelope],
    'fault.reordered_mailbox': [10, reverseMailbox],
    'fault.replayed_envelope': [4, replayEnvelope],
  };
}

export function createRestoreSteps(world: World): WeightedSteps {
  const serverSnapshots = new Map<StandInServer, string>();
  const phoneRestorers = new Map<SimulatedPhone, () => Promise<void>>();
  const backUpServer: Step = (phone) => {
    const server = world.getServer(phone);
    serverSnapshots.set(server, server.takeSnapshot());
  };
  const restoreServer: Step = (phone) => {
    const server = world.getServer(phone);
    server.restoreSnapshot(serverSnapshots.get(server)!);
  };
  const backUpPhone = (phone: SimulatedPhone) =>
    void phoneRestorers.set(phone, phone.createBackup());

  for (const phone of world.phones) {
    backUpServer(phone, phone);
    backUpPhone(phone);
  }
  return {
    'device.back_up_server': [3, backUpServer],
    'device.back_up_phone': [6, backUpPhone],
    'fault.server_restore': [3, restoreServer],
    'fault.client_rollback': [3, (phone) => phoneRestorers.get(phone)!()],
  };
}
