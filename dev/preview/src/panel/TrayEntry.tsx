import type {
  LocalNotification,
  NotificationEvent,
} from '@all-one/mobile/src/platform/notifications';
import { useState, type ReactElement } from 'react';

interface TrayEntryProps {
  notification: LocalNotification;
  onEvent: (event: NotificationEvent) => void;
}

function listLines(notification: LocalNotification): string[] {
  if (notification.kind !== 'messages') return [notification.body];
  return notification.lines.map(({ senderName, text }) =>
    notification.isGroup ? `${senderName}: ${text}` : text,
  );
}

export function TrayEntry({ notification, onEvent }: TrayEntryProps): ReactElement {
  const { kind, title, data } = notification;
  const [text, setText] = useState('');
  return (
    <li className="tray-entry">
      <button className="tray-content" onClick={() => onEvent({ type: 'open', data })}>
        <strong>{title}</strong>
        {listLines(notification).map((line, index) => (
          <span key={index}>{line}</span>
        ))}
      </button>
      {kind === 'messages' && (
        <form action={() => onEvent({ type: 'reply', data, text })}>
          <input
            type="text"
            required
            aria-label="Reply text"
            placeholder="Reply text"
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <button>Reply</button>
        </form>
      )}
      <div>
        {kind === 'messages' && (
          <button onClick={() => onEvent({ type: 'markRead', data })}>Mark as read</button>
        )}
        {kind === 'incomingCall' && (
          <>
            <button onClick={() => onEvent({ type: 'decline', data })}>Decline</button>
            <button onClick={() => onEvent({ type: 'accept', data })}>Accept</button>
          </>
        )}
        {kind !== 'incomingCall' && kind !== 'sos' && (
          <button onClick={() => onEvent({ type: 'dismiss', data })}>Dismiss</button>
        )}
      </div>
    </li>
  );
}
