import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { useMessageContext } from '../message-context';
import type { BubbleColors } from './bubble-style';
import { splitTextAtLinks } from './text-segments';

interface LinkedTextProps {
  text: string;
  colors: BubbleColors;
  onLongPress?: () => void;
}

export function LinkedText({ text, colors, onLongPress }: LinkedTextProps): ReactElement {
  const { onOpenLink } = useMessageContext();
  const segments = useMemo(() => splitTextAtLinks(text), [text]);
  return (
    <Text color={colors.text}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            color={colors.accent}
            style={styles.link}
            onPress={() => onOpenLink(url)}
            onLongPress={onLongPress}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
