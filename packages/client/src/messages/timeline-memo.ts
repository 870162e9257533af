import type { Sql } from '../cache/cache';
import { findMessages, type MessageRevision } from '../cache/message-store';
import type { LocalMessageBuilder } from './local-message';
import { createTimelineMessage, type TimelineMessage } from './timeline-message';

interface MemoEntry {
  revision: number;
  message: TimelineMessage;
}

/** Memoizes the messages of a timeline's last read, so that the next parses only what changed. */
export class TimelineMemo {
  private entriesById = new Map<string, MemoEntry>();

  /** Sets neither `quotedMessage` nor `isUnplayed`, because they change without a new revision. */
  async listMessages(
    sql: Sql,
    builder: LocalMessageBuilder,
    revisions: MessageRevision[],
    now: string,
  ): Promise<TimelineMessage[]> {
    const hasChanged = ({ id, revision }: MessageRevision): boolean => {
      const entry = this.entriesById.get(id);
      return entry?.revision !== revision || builder.needsRebuild(entry.message);
    };
    const changedIds = revisions.filter(hasChanged).map(({ id }) => id);
    for (const serverMessage of await findMessages(sql, changedIds, now)) {
      const message = createTimelineMessage(builder.buildMessage(serverMessage));
      this.entriesById.set(message.id, { revision: serverMessage.revision, message });
    }

    const entries = revisions.flatMap(({ id }) => this.entriesById.get(id) ?? []);
    // A queued command can be refused, which reverts its message without a new revision.
    const reusableEntries = entries.filter(({ message }) => !builder.hasCommand(message.id));
    this.entriesById = new Map(reusableEntries.map((entry) => [entry.message.id, entry]));
    return entries.map((entry) => entry.message);
  }
}
