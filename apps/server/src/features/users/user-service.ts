import type { CurrentUser, UpdateUserRequest } from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import { releaseAttachments } from '../attachments/attachment-references';
import { getAttachmentForOwner } from '../attachments/attachment-service';
import { publishProfileChange } from './publish-profile-change';
import { getCurrentUser, lockUserForUpdate } from './user-repository';

const PROFILE_FIELDS = ['displayName', 'bio', 'avatarId'];

export function updateUser(
  database: Database,
  userId: string,
  changes: UpdateUserRequest,
): Promise<CurrentUser> {
  if (Object.keys(changes).length === 0) return getCurrentUser(database, userId);

  return database.transaction().execute(async (transaction) => {
    const previousUser = await lockUserForUpdate(transaction, userId);
    if (changes.avatarId) await getAttachmentForOwner(transaction, changes.avatarId, userId);

    await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
    await releaseAttachments(transaction, [previousUser.avatarId]);

    await publishFrame(transaction, [userId], { type: 'me.changed' });
    if (PROFILE_FIELDS.some((field) => field in changes)) {
      await publishProfileChange(transaction, userId);
    }
    return getCurrentUser(transaction, userId);
  });
}
