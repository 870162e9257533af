import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import type { MessageContextValue } from '../message-context';
import type { Quote } from '../quote';
import type { BubbleColors } from './bubble-style';

/** At the default text size. */
export const QUOTE_HEIGHT = 46;

interface QuoteBoxProps extends Pick<MessageContextValue, 'Thumbnail'> {
  quote: Quote;
  colors: BubbleColors;
}

export function QuoteBox({
  quote: { message, title, text },
  colors,
  Thumbnail,
}: QuoteBoxProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: theme.colors[colors.quoteBackground] }]}>
      <View style={[styles.bar, { backgroundColor: theme.colors[colors.accent] }]} />
      <View style={styles.text}>
        <Text
          variant="footnote"
          weight="semibold"
          color={colors.accent}
          align="left"
          numberOfLines={1}
          directionFrom={title}
        >
          {title}
        </Text>
        <Text
          variant="footnote"
          color={colors.text}
          align="left"
          numberOfLines={1}
          directionFrom={text}
        >
          {text}
        </Text>
      </View>
      {message?.image && (
        <View style={styles.thumbnail}>
          <Thumbnail message={message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderRadius: 11, overflow: 'hidden' },
  bar: { width: 3 },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, paddingVertical: 5 },
  thumbnail: { width: QUOTE_HEIGHT },
});
