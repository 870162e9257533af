import type { ReactElement } from 'react';
import type { MessageProps } from '../message-context';
import { MessageImage } from './MessageImage';
import { useThumbnail } from './use-thumbnail';

export function Thumbnail({ message }: MessageProps): ReactElement {
  return <MessageImage message={message} uri={useThumbnail(message).uri} />;
}
