import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DURATIONS_MS } from '../../../ui/theme';
import type { MessageProps } from '../message-context';

export interface MessageImageProps extends MessageProps {
  /** While it is null, the blurred placeholder is shown. */
  uri: string | null;
  /** Decodes every pixel, not only as many as the view shows. */
  isZoomable?: boolean;
}

/** Fills its parent. */
export function MessageImage({ message, uri, isZoomable }: MessageImageProps): ReactElement {
  const thumbhash = message.image?.thumbhash;
  return (
    <Image
      source={uri === null ? null : { uri }}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit="cover"
      transition={DURATIONS_MS.fast}
      recyclingKey={message.id}
      allowDownscaling={!isZoomable}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
