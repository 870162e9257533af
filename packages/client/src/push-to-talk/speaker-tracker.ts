import {
  type ActiveSpeaker,
  activeSpeakerListSchema,
  type AudioSource,
  type EventFrame,
} from '@all-one/protocol';
import { dequal } from 'dequal';
import type { SessionContext } from '../session-context';

/** The speaker by conversation id. Null means that nobody is transmitting. */
type SpeakerMap = Map<string, AudioSource | null>;
type SpeakerFrame = Extract<EventFrame, { type: 'speaker.changed' }>;

/** Tracks the other users and the SIP endpoints that are transmitting. */
export class SpeakerTracker {
  private speakers: ActiveSpeaker[] = [];
  private serverSpeakers: SpeakerMap = new Map();
  private roomSpeakers: SpeakerMap = new Map();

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
    const { serverSpeakers } = this;
    const list = await this.context.api.getResource(activeSpeakerListSchema, '/v1/speakers');
    for (const { conversationId, ...speaker } of list.speakers) {
      // A frame that arrived during the request is at least as new as the response.
      if (!serverSpeakers.has(conversationId)) serverSpeakers.set(conversationId, speaker);
    }
    this.publishSpeakers();
  }

  receiveSpeaker({ conversationId, userId, sipEndpointLabel }: SpeakerFrame): void {
    this.serverSpeakers.delete(conversationId);
    this.serverSpeakers.set(conversationId, userId ? { userId, sipEndpointLabel } : null);
    this.publishSpeakers();
  }

  /** Call when the socket is lost, because the frames that end transmissions are lost with it. */
  clearServerSpeakers(): void {
    this.serverSpeakers = new Map();
    this.publishSpeakers();
  }

  /** A joined room overrides the server: it learns of changes first, and during a server restart. */
  setRoomSpeakers(roomSpeakers: SpeakerMap): void {
    this.roomSpeakers = roomSpeakers;
    this.publishSpeakers();
  }

  private publishSpeakers(): void {
    const speakerMap = new Map([...this.serverSpeakers, ...this.roomSpeakers]);
    const speakers = [...speakerMap].flatMap(([conversationId, speaker]) =>
      speaker
        ? [{ conversationId, userId: speaker.userId, sipEndpointLabel: speaker.sipEndpointLabel }]
        : [],
    );
    if (dequal(speakers, this.speakers)) return;
    this.speakers = speakers;
    this.context.events.emit('speakersChanged');
  }
}
