import { setTimeout as sleep } from 'node:timers/promises';
import { createGroup } from '@all-one/test-support/test-conversations';
import { createTestDevice, type TestDevice } from '@all-one/test-support/test-device';
import type { TestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { onTestFinished } from 'vitest';
import { runClocks } from './run-clocks';

const SEND_INTERVAL_MS = 20;
const MAX_QUEUED_MESSAGES = 3;
/** The devices' clocks run this much faster than real time, which shortens their backoff. */
const CLOCK_SPEED = 4;
const RECOVERY_TIMEOUT_MS = 60_000;

/** Four devices of three users, which all keep sending numbered messages to one group. */
export class ChatTraffic {
  /** For each device, the bodies that its outbox accepted. */
  readonly sentBodies: string[][];
  private isSending = true;
  private readonly sendLoops: Promise<void>[];

  private constructor(
    private readonly server: TestServer,
    readonly devices: TestDevice[],
    private readonly conversationId: string,
  ) {
    this.sentBodies = devices.map(() => []);
    this.sendLoops = devices.map((device, index) => this.runSendLoop(device, index));
    runClocks(devices, CLOCK_SPEED);
    onTestFinished(() => {
      this.isSending = false;
      for (const device of devices) discardServerErrors(device);
    });
  }

  static async start(server: TestServer) {
    const { owner, member, otherMember, conversationId } = await createGroup(server);
    const devices = [];
    for (const user of [owner, owner, member, otherMember]) {
      user.socket.webSocket.terminate();
      devices.push(await createTestDevice(server, user.email));
    }
    return new ChatTraffic(server, devices, conversationId);
  }

  /** Calls `injectFault` `faultCount` times, each time while every device's sends succeed. */
  async repeatFault(faultCount: number, injectFault: (index: number) => unknown) {
    for (let index = 0; index < faultCount; index++) {
      await this.waitForAcknowledgements();
      await injectFault(index);
    }
    await this.waitForAcknowledgements();
  }

  /** Stops sending. Returns the stored bodies in the server's order, and split by sending device. */
  async stopSending() {
    this.isSending = false;
    await Promise.all(this.sendLoops);
    await waitUntil(
      () => this.devices.every((device) => !countOutboxRows(device)),
      RECOVERY_TIMEOUT_MS,
    );

    const rows = await this.server.queryRows(
      `SELECT body FROM messages WHERE kind = 'text' ORDER BY sequence`,
    );
    const bodies = rows.map((row) => row.body);
    const bodiesByDevice = this.devices.map((_, index) =>
      bodies.filter((body) => body.startsWith(`${index}:`)),
    );
    return { bodies, bodiesByDevice };
  }

  /** Returns, for each device, the bodies that it would display, in order. */
  listCachedBodies() {
    return this.devices.map((device) =>
      device.listCachedMessages().flatMap(({ kind, body }) => (kind === 'text' ? [body] : [])),
    );
  }

  private async waitForAcknowledgements() {
    // An outbox accepts more than its limit only after acknowledgements have emptied it.
    const minCounts = this.sentBodies.map((bodies) => bodies.length + MAX_QUEUED_MESSAGES + 1);
    await waitUntil(
      () => this.sentBodies.every((bodies, index) => bodies.length > minCounts[index]),
      RECOVERY_TIMEOUT_MS,
    );
  }

  private async runSendLoop(device: TestDevice, deviceIndex: number) {
    const bodies = this.sentBodies[deviceIndex];
    while (this.isSending) {
      const body = `${deviceIndex}:${bodies.length}`;
      if (countOutboxRows(device) < MAX_QUEUED_MESSAGES) {
        await device.session.messages
          .sendMessage({ conversationId: this.conversationId, body })
          .then(() => bodies.push(body), ignoreClosedSession);
      }
      await sleep(SEND_INTERVAL_MS);
    }
  }
}

function countOutboxRows(device: TestDevice) {
  return device.platform.sqlite.queryRows('SELECT id FROM outbox').length;
}

/** The server answers `internal_error` while it has no database. Other errors fail the test. */
function discardServerErrors({ backgroundErrors }: TestDevice) {
  const otherErrors = backgroundErrors.filter((error) => error.code !== 'internal_error');
  backgroundErrors.splice(0, Infinity, ...otherErrors);
}

function ignoreClosedSession(error: Error) {
  if (error.name !== 'SessionClosedError') throw error;
}
