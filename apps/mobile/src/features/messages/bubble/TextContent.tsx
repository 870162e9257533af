import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { getTextDirectionStyle } from '../../../ui/text-direction';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import type { ContentProps } from '../message-context';
import { BUBBLE_PADDING, getBubbleColors } from './bubble-style';
import { CollapsedTextContent } from './CollapsedTextContent';
import { LinkedText } from './LinkedText';
import { isLongText } from './long-text';
import { MessageMetadata } from './MessageMetadata';
import { getMetadataSpacer } from './metadata-text';

/**
 * The text ends with an invisible spacer, and the metadata overlays it. The spacer wraps like a
 * word, so the metadata shares the last line exactly when it fits.
 */
export function TextContent({ message, onLongPress }: ContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const text = message.body ?? '';
  if (isLongText(text)) return <CollapsedTextContent message={message} onLongPress={onLongPress} />;

  const colors = getBubbleColors(message);
  // With large text a wrapped spacer adds a tall blank line, and a right-to-left line starts in
  // the metadata's corner.
  const canShareLine =
    !hasLargeText &&
    text.split('\n').every((line) => getTextDirectionStyle(line).writingDirection === 'ltr');
  return (
    <View style={BUBBLE_PADDING}>
      <Text directionFrom={text} textBreakStrategy="simple">
        <LinkedText text={text} colors={colors} onLongPress={onLongPress} />
        {canShareLine && (
          <Text aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALES.metadata} style={styles.spacer}>
            {` ${getMetadataSpacer(message)}`}
          </Text>
        )}
      </Text>
      <MessageMetadata
        message={message}
        color={colors.secondaryText}
        style={canShareLine ? styles.inlineMetadata : styles.metadata}
      />
    </View>
  );
}

const { fontSize, letterSpacing } = TYPOGRAPHY.metadata;

const styles = StyleSheet.create({
  // It keeps the body's line height, which a nested span would otherwise set for its whole line.
  spacer: { fontSize, letterSpacing, opacity: 0 },
  inlineMetadata: { position: 'absolute', right: BUBBLE_PADDING.paddingHorizontal, bottom: 7 },
  metadata: { marginTop: 2, marginBottom: -1 },
});
