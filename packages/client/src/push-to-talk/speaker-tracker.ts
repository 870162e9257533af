import { type ActiveSpeaker, activeSpeakerListSchema } from '@all-one/protocol';
import { dequal } from 'dequal';
import type { SessionContext } from '../session-context';

/** The speaker's user id by conversation id. Null means that nobody is talking. */
type SpeakerIds = Map<string, string | null>;

/** Tracks the other users who are talking. */
export class SpeakerTracker {
  private speakers: ActiveSpeaker[] = [];
  private serverSpeakerIds: SpeakerIds = new Map();
  private roomSpeakerIds: SpeakerIds = new Map();

  constructor(private readonly context: SessionContext) {}

  /** Earliest first. Returns the same array until `speakersChanged` is emitted. */
  getSpeakers(): ActiveSpeaker[] {
    return this.speakers;
  }

  findSpeakerId(conversationId: string): string | null {
    const speaker = this.speakers.find((item) => item.conversationId === conversationId);
    return speaker?.userId ?? null;
  }

  async refreshSpeakers(): Promise<void> {
    const { serverSpeakerIds } = this;
    const list = await this.context.api.getResource(activeSpeakerListSchema, '/v1/speakers');
    for (const { conversationId, userId } of list.speakers) {
      // A frame that arrived during the request is at least as new as the response.
      if (!serverSpeakerIds.has(conversationId)) serverSpeakerIds.set(conversationId, userId);
    }
    this.publishSpeakers();
  }

  receiveSpeaker(conversationId: string, userId: string | null): void {
    this.serverSpeakerIds.delete(conversationId);
    this.serverSpeakerIds.set(conversationId, userId);
    this.publishSpeakers();
  }

  /** Call when the socket is lost, because the frames that end transmissions are lost with it. */
  clearServerSpeakers(): void {
    this.serverSpeakerIds = new Map();
    this.publishSpeakers();
  }

  /** A joined room overrides the server: it learns of changes first, and during a server restart. */
  setRoomSpeakers(roomSpeakerIds: SpeakerIds): void {
    this.roomSpeakerIds = roomSpeakerIds;
    this.publishSpeakers();
  }

  private publishSpeakers(): void {
    const speakerIds = new Map([...this.serverSpeakerIds, ...this.roomSpeakerIds]);
    const speakers = [...speakerIds].flatMap(([conversationId, userId]) =>
      userId === null ? [] : [{ conversationId, userId }],
    );
    if (dequal(speakers, this.speakers)) return;
    this.speakers = speakers;
    this.context.events.emit('speakersChanged');
  }
}
