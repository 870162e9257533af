import type { Timeline, TimelineMessage } from '@all-one/client';
import { MINUTE_MS } from '@all-one/protocol';
import { acceptConversation, createGroup } from '@all-one/test-support/test-conversations';
import { createTestDevice, type TestDevice } from '@all-one/test-support/test-device';
import type { TestServer } from '@all-one/test-support/test-server';
import type { TestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { type Fault, FaultyNetwork } from './faulty-network';

export interface Step {
  action:
    | 'send'
    | 'edit'
    | 'delete'
    | 'react'
    | 'read'
    | 'goOffline'
    | 'goOnline'
    | 'restart'
    | 'fireTimers';
  /** Each index is taken modulo the number of candidates. */
  deviceIndex: number;
  conversationIndex: number;
  messageIndex: number;
}

interface Client {
  device: TestDevice;
  network: FaultyNetwork;
  /** The same account on a connection without faults, which reads the server's state. */
  user: TestUser;
  conversationIds: string[];
}

const REACTIONS = ['👍', '🎉', null];

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function readMessages(timeline: Timeline) {
  const unsubscribe = timeline.subscribe(() => undefined);
  await waitUntil(() => !timeline.getState().isLoading);
  unsubscribe();
  return timeline.getState().messages;
}

/** Four devices of three users, in one group and one direct conversation. */
export class Simulation {
  /** The last body of each message that was queued, and neither cancelled nor deleted. */
  readonly expectedBodies = new Map<string, string>();
  private readonly deletedIds = new Set<string>();
  private readonly sendersByMessageId = new Map<string, TestDevice>();
  private stepCount = 0;

  private constructor(private readonly clients: Client[]) {}

  static async start(server: TestServer, faults: Fault[]) {
    const { owner, member, otherMember, conversationId: groupId } = await createGroup(server);
    const direct = await owner.callApi('POST', '/v1/conversations', {
      type: 'direct',
      memberIds: [member.id],
    });
    await acceptConversation(member, direct.id);

    const clients = [];
    for (const user of [owner, owner, member, otherMember]) {
      const network = new FaultyNetwork();
      const device = await createTestDevice(server, user.email, network);
      network.faults = faults;
      const conversationIds = user === otherMember ? [groupId] : [groupId, direct.id];
      clients.push({ device, network, user, conversationIds });
    }
    return new Simulation(clients);
  }

  async runSteps(steps: Step[]) {
    for (const step of steps) {
      const client = selectItem(this.clients, step.deviceIndex);
      this.stepCount += 1;
      await this.runStep(client, step);
      // Delivers pending frames without waiting for the step's outcome, so that steps overlap.
      await client.user.waitForPendingEvents();
    }
  }

  /** Ends the faults and reconnects, since a real socket loses frames only when it breaks. */
  async restoreNetwork() {
    await Promise.all(
      this.clients.map(async ({ device, network }) => {
        network.faults = ['none'];
        await device.goOnline();
        await device.waitForEmptyOutbox();
      }),
    );
  }

  /** Returns what each device has cached of each conversation, and what the server has. */
  async readStates() {
    const cachedStates = [];
    const serverStates = [];
    for (const { device, user, conversationIds } of this.clients) {
      for (const id of conversationIds) {
        const cached = await device.session.conversations.findConversation(id);
        cachedStates.push({ members: cached.members, messages: device.listCachedMessages(id) });
        const { members } = await user.getConversation(id);
        serverStates.push({ members, messages: await user.listMessages(id) });
      }
    }
    return { cachedStates, serverStates };
  }

  /** Returns `[id, body]` of each text message on the server that no step deleted. */
  async listStoredBodies() {
    const [{ user, conversationIds }] = this.clients;
    const pages = await Promise.all(conversationIds.map((id) => user.listMessages(id)));
    return pages
      .flat()
      .filter((message) => message.kind === 'text' && !this.deletedIds.has(message.id))
      .map((message) => [message.id, message.body]);
  }

  async stop() {
    await Promise.all(this.clients.map(({ device }) => device.session.close()));
  }

  private async runStep({ device, network, conversationIds }: Client, step: Step) {
    const conversationId = selectItem(conversationIds, step.conversationIndex);
    switch (step.action) {
      case 'goOffline':
      case 'goOnline':
        return network.setOnline(step.action === 'goOnline');
      case 'restart':
        return device.restart();
      case 'fireTimers':
        return device.clock.advanceTime(MINUTE_MS / 2);
      case 'send':
        return this.sendMessage(device, conversationId);
      default: {
        const messages = await readMessages(device.session.messages.createTimeline(conversationId));
        const candidates = messages.filter((message) => this.canApply(step, device, message));
        const message = selectItem(candidates, step.messageIndex);
        return message && this.applyToMessage(step, device, message);
      }
    }
  }

  private async sendMessage(device: TestDevice, conversationId: string) {
    const body = `Sent in step ${this.stepCount}`;
    const messageId = await device.session.messages.sendMessage({ conversationId, body });
    this.expectedBodies.set(messageId, body);
    this.sendersByMessageId.set(messageId, device);
  }

  private canApply({ action }: Step, device: TestDevice, message: TimelineMessage) {
    if (action === 'read') return message.sequence !== null;
    if (!this.expectedBodies.has(message.id)) return action === 'react' && message.kind === 'text';
    // Edits from two devices have no defined order, so only the sending device edits.
    if (action === 'edit') return this.sendersByMessageId.get(message.id) === device;
    return action === 'react' || message.isOwn;
  }

  private applyToMessage({ action }: Step, { session }: TestDevice, message: TimelineMessage) {
    switch (action) {
      case 'edit':
        this.expectedBodies.set(message.id, `Edited in step ${this.stepCount}`);
        return session.messages.editMessage(message, this.expectedBodies.get(message.id));
      case 'delete':
        this.expectedBodies.delete(message.id);
        this.deletedIds.add(message.id);
        return session.messages.deleteMessage(message);
      case 'react':
        return session.messages.setReaction(message, selectItem(REACTIONS, this.stepCount));
      default:
        return session.readState.markRead(message.conversationId, message.sequence);
    }
  }
}
