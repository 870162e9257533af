import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { getBubbleImageSize } from '../images/image-size';
import { ImageContent } from '../images/ImageContent';
import { useMessageContext, type ContentProps } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';
import { TtlCover } from '../TtlCover';
import { getBubbleColors, getBubbleCorners } from './bubble-style';
import { BubbleHeader } from './BubbleHeader';
import { DeletedContent } from './DeletedContent';
import { EmojiContent } from './EmojiContent';
import { isLargeEmojiMessage } from './large-emoji';
import { TextContent } from './TextContent';

interface MessageBubbleProps extends Pick<ContentProps, 'onLongPress'> {
  item: MessageItem;
  maxHeight?: number;
}

export function MessageBubble({ item, maxHeight, onLongPress }: MessageBubbleProps): ReactElement {
  const { message } = item;
  const { colors } = useTheme();
  const styles = useStyles();
  const isDeleted = message.deletedAt !== null;
  const isFilled = !isDeleted && !isLargeEmojiMessage(message);
  return (
    <View
      style={[
        styles.bubble,
        { maxHeight },
        getBubbleCorners(item),
        isFilled && { backgroundColor: colors[getBubbleColors(message).background] },
        isDeleted && styles.outlined,
        message.image && { width: getBubbleImageSize(message.image).width },
      ]}
    >
      <TtlCover ttlSeconds={message.ttlSeconds}>
        <BubbleHeader item={item} onLongPress={onLongPress} />
        <MessageContent message={message} onLongPress={onLongPress} />
      </TtlCover>
    </View>
  );
}

function MessageContent(props: ContentProps & Pick<MessageItem, 'message'>): ReactElement | null {
  const { VoiceContent } = useMessageContext();
  const { voice, isUnplayed } = props.message;
  if (props.message.deletedAt !== null) return <DeletedContent {...props} />;
  switch (props.message.kind) {
    case 'text':
      return isLargeEmojiMessage(props.message) ? (
        <EmojiContent {...props} />
      ) : (
        <TextContent {...props} />
      );
    case 'image':
      return <ImageContent {...props} />;
    case 'voice':
      return (
        <>
          {voice && <VoiceContent {...props} voice={voice} isUnplayed={isUnplayed} />}
          {props.message.body !== null && <TextContent {...props} />}
        </>
      );
    case 'system':
      return null;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.separator },
}));
