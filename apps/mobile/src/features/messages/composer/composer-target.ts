import type { LocalMessage } from '@all-one/client';

/** The message that the composer replies to or edits. */
export interface ComposerTarget {
  action: 'reply' | 'edit';
  message: LocalMessage;
}
