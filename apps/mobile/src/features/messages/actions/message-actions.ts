import { getMessagePermissions, type LocalMessage } from '@all-one/client';

const MENU_ACTIONS = ['retry', 'reply', 'forward', 'copy', 'edit', 'info', 'delete'] as const;

export type MenuAction = (typeof MENU_ACTIONS)[number];
export type MessageAction =
  | MenuAction
  | 'react'
  | 'openImage'
  | 'showFullText'
  | 'showOriginal'
  | 'cancelUpload'
  | 'togglePlayback'
  | 'cyclePlaybackRate';

const ACTION_LABELS: Record<MessageAction, string> = {
  retry: 'Retry',
  reply: 'Reply',
  forward: 'Forward',
  copy: 'Copy',
  edit: 'Edit',
  info: 'Info',
  delete: 'Delete for everyone',
  react: 'React',
  openImage: 'Open photo',
  showFullText: 'Read more',
  showOriginal: 'Show original message',
  cancelUpload: 'Cancel upload',
  togglePlayback: 'Play or pause',
  cyclePlaybackRate: 'Change playback speed',
};

export function getActionLabel(action: MessageAction, message: LocalMessage): string {
  return action === 'delete' && message.sequence === null
    ? 'Cancel sending'
    : ACTION_LABELS[action];
}

/** Returns the actions for `message`, in the menu's order. */
export function listMenuActions(message: LocalMessage, canSend: boolean): MenuAction[] {
  const permissions = getMessagePermissions(message);
  const isAvailable: Record<MenuAction, boolean> = {
    retry: permissions.canRetry,
    reply: permissions.canReply && canSend,
    forward: permissions.canForward,
    copy: permissions.canCopy,
    edit: permissions.canEdit && canSend,
    info: message.sequence !== null && message.deletedAt === null,
    delete: permissions.canDelete,
  };
  return MENU_ACTIONS.filter((action) => isAvailable[action]);
}

export function canReact(message: LocalMessage, canSend: boolean): boolean {
  return canSend && getMessagePermissions(message).canReact;
}

export function findReactionEmoji(message: LocalMessage, userId: string): string | null {
  return message.reactions.find((reaction) => reaction.userId === userId)?.emoji ?? null;
}
