import type { LocalMessage, MessageStatus } from '@all-one/client';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { formatTime } from '../../../ui/time-format';

export const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  sending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

export const STATUS_LABELS: Record<MessageStatus, string> = {
  sending: 'Sending',
  failed: 'Not sent',
  sent: 'Sent',
  read: 'Read',
};

/** Two figure spaces, which are as wide as an icon of the metadata. */
const ICON_SPACE = '\u2007\u2007 ';
/** Keeps the text at the end of its line, even after a right-to-left word. */
const LEFT_TO_RIGHT_MARK = '\u200e';
const NO_BREAK_SPACE = '\u00a0';
const SECONDS_PER_MINUTE = 60;

export function getTimeLabel({ createdAt, editedAt }: LocalMessage): string {
  return editedAt === null ? formatTime(createdAt) : `edited ${formatTime(createdAt)}`;
}

export function hasStatusIcon({ isOwn, deletedAt }: LocalMessage): boolean {
  return isOwn && deletedAt === null;
}

/** Returns unbreakable text that is as wide as the message's metadata at its widest. */
export function getMetadataSpacer(message: LocalMessage): string {
  const { ttlSeconds } = message;
  const countdown = ttlSeconds && (ttlSeconds < SECONDS_PER_MINUTE ? '00 s' : '00 min');
  const parts = [
    `${LEFT_TO_RIGHT_MARK}  `,
    countdown ? `${ICON_SPACE}${countdown} · ` : '',
    getTimeLabel(message),
    hasStatusIcon(message) ? ICON_SPACE : '',
  ];
  return parts.join('').replaceAll(' ', NO_BREAK_SPACE);
}
