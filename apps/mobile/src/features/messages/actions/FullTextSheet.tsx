import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { SIZES, TYPOGRAPHY } from '../../../ui/theme';
import { formatDayAndTime } from '../../../ui/time-format';
import { NEUTRAL_BUBBLE_COLORS } from '../bubble/bubble-style';
import { LinkedText } from '../bubble/LinkedText';
import { MessageContext, useMessageContext } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';

interface FullTextSheetProps {
  item: MessageItem;
  isOpen: boolean;
  onClose: () => void;
}

export function FullTextSheet({ item, ...sheetProps }: FullTextSheetProps): ReactElement {
  const { message, senderName } = item;
  const context = useMessageContext();
  return (
    <Sheet
      {...sheetProps}
      title={senderName}
      description={formatDayAndTime(message.createdAt, context.getServerTime())}
    >
      <MessageContext value={context}>
        <View style={styles.paragraphs}>
          {message.body?.split(/\n{2,}/).map((paragraph, index) => (
            <Text key={index} directionFrom={paragraph}>
              <LinkedText text={paragraph} colors={NEUTRAL_BUBBLE_COLORS} />
            </Text>
          ))}
        </View>
      </MessageContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: TYPOGRAPHY.body.lineHeight, paddingHorizontal: SIZES.screenMargin },
});
