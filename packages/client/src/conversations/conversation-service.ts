import {
  type Conversation,
  conversationSchema,
  type CreateConversationRequest,
  type UpdateMembershipRequest,
} from '@all-one/protocol';
import {
  findCachedConversation,
  hasUnloadedConversation,
  listConversationsWithUser,
  saveDraft,
} from '../cache/conversation-store';
import { findValue } from '../cache/value-store';
import type { FileCache } from '../files/file-cache';
import { type LocalImage, uploadAvatar } from '../files/upload-image';
import type { SessionContext } from '../session-context';
import type { ConversationSync } from '../sync/conversation-sync';
import type { HttpRequest } from '../transport/http-client';
import { ConversationList } from './conversation-list';
import { findPeerProfile } from './conversation-profiles';
import type { ConversationSummary } from './conversation-summaries';

export interface NewGroup {
  title: string;
  /** Excludes the signed-in user. */
  memberIds: string[];
  photo?: LocalImage | null;
}

export interface GroupChanges {
  title?: string;
  /** Null removes the photo. */
  photo?: LocalImage | null;
}

/**
 * Reads conversations from the cache, and changes them on the server. A change needs a connection,
 * and resolves once the cache shows it.
 */
export class ConversationService {
  private readonly list: ConversationList;

  constructor(
    private readonly context: SessionContext,
    private readonly sync: ConversationSync,
    private readonly files: FileCache,
  ) {
    this.list = new ConversationList(context);
  }

  listSummaries(): Promise<ConversationSummary[]> {
    return this.list.listSummaries();
  }

  /** False on a new device until it has every conversation with its newest messages. */
  async hasSynced(): Promise<boolean> {
    const { sql } = this.context.cache;
    return (await findValue(sql, 'syncEpoch')) !== null && !(await hasUnloadedConversation(sql));
  }

  async findConversation(conversationId: string): Promise<Conversation | null> {
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    return cached?.conversation ?? null;
  }

  async findDirectConversation(peerId: string): Promise<Conversation | null> {
    const { cache, userId } = this.context;
    const conversations = await listConversationsWithUser(cache.sql, peerId);
    return conversations.find((item) => findPeerProfile(item, userId)?.id === peerId) ?? null;
  }

  async getDraft(conversationId: string): Promise<string> {
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    return cached?.draft ?? '';
  }

  /** Drafts stay on this device. */
  async saveDraft(conversationId: string, draft: string): Promise<void> {
    await saveDraft(this.context.cache.sql, conversationId, draft.trim() ? draft : '');
    this.context.events.emit('draftChanged', { conversationId });
  }

  /** Returns the id of the direct conversation with `peerId`. Works offline if it exists. */
  async openDirectConversation(peerId: string): Promise<string> {
    const existing = await this.findDirectConversation(peerId);
    return existing?.id ?? this.createConversation({ type: 'direct', memberIds: [peerId] });
  }

  /** Returns the new group's id. */
  async createGroup({ title, memberIds, photo }: NewGroup): Promise<string> {
    const photoId = await uploadAvatar(this.context, this.files, photo);
    return this.createConversation({ type: 'group', title, memberIds, photoId });
  }

  async updateGroup(conversationId: string, { title, photo }: GroupChanges): Promise<void> {
    const photoId = await uploadAvatar(this.context, this.files, photo);
    await this.sendChange(conversationId, { method: 'PATCH', path: '', body: { title, photoId } });
  }

  setDefaultTtl(conversationId: string, defaultTtlSeconds: number | null): Promise<void> {
    return this.sendChange(conversationId, {
      method: 'PATCH',
      path: '',
      body: { defaultTtlSeconds },
    });
  }

  addMembers(conversationId: string, memberIds: string[]): Promise<void> {
    return this.sendChange(conversationId, {
      method: 'POST',
      path: '/members',
      body: { memberIds },
    });
  }

  removeMember(conversationId: string, userId: string): Promise<void> {
    return this.sendChange(conversationId, { method: 'DELETE', path: `/members/${userId}` });
  }

  leaveGroup(conversationId: string): Promise<void> {
    return this.removeMember(conversationId, this.context.userId);
  }

  /** Hides all messages so far on the user's devices, and unlists a direct conversation. */
  async clearHistory(conversationId: string): Promise<void> {
    await this.sendChange(conversationId, { method: 'DELETE', path: '/messages' });
    await this.saveDraft(conversationId, '');
  }

  /** Accepts, mutes or pins. The cache changes at once, and reverts if the request fails. */
  async updateMembership(conversationId: string, changes: UpdateMembershipRequest): Promise<void> {
    const previous = await this.findConversation(conversationId);
    if (!previous) return;
    await this.sync.updateCachedConversation(conversationId, () => changes);
    try {
      await this.sendChange(conversationId, {
        method: 'PATCH',
        path: '/membership',
        body: changes,
      });
    } catch (error) {
      const changedKeys = Object.keys(changes) as (keyof UpdateMembershipRequest)[];
      const previousValues = Object.fromEntries(changedKeys.map((key) => [key, previous[key]]));
      await this.sync.updateCachedConversation(conversationId, () => previousValues);
      throw error;
    }
  }

  private async createConversation(body: CreateConversationRequest): Promise<string> {
    const request: HttpRequest = { method: 'POST', path: '/v1/conversations', body };
    const { id } = await this.context.api.fetchJson(conversationSchema, request);
    await this.sync.refreshConversation(id);
    return id;
  }

  /** `request.path` is relative to the conversation's path. */
  private async sendChange(conversationId: string, request: HttpRequest): Promise<void> {
    const path = `/v1/conversations/${conversationId}${request.path}`;
    await this.context.api.sendRequest({ ...request, path });
    await this.sync.refreshConversation(conversationId);
  }
}
