import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme';
import { MessageMetadata } from '../bubble/MessageMetadata';
import { TextContent } from '../bubble/TextContent';
import { useMessageContext, type ContentProps } from '../message-context';
import { getBubbleImageSize } from './image-size';

export function ImageContent(props: ContentProps): ReactElement {
  const { message } = props;
  const { BubbleImage } = useMessageContext();
  const styles = useStyles();
  return (
    <View>
      <View style={message.image && { height: getBubbleImageSize(message.image).height }}>
        <BubbleImage {...props} />
      </View>
      {message.body === null ? (
        <MessageMetadata message={message} color="onFill" style={styles.metadata} />
      ) : (
        <TextContent {...props} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  metadata: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
