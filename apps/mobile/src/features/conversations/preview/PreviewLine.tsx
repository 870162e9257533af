import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import type { Preview } from './preview';

const COLORS_BY_KIND: Record<Preview['kind'], ColorName> = {
  message: 'secondaryText',
  draft: 'secondaryText',
  typing: 'accent',
  talking: 'pushToTalkAccent',
};

interface PreviewLineProps {
  preview: Preview;
  /** Replaces `preview.text`, such as with a highlighted excerpt of it. */
  children?: ReactNode;
}

/** The prefix is its own paragraph, so that it does not set the direction of the text. */
export function PreviewLine({ preview, children }: PreviewLineProps): ReactElement {
  const { kind, prefix, icon, text } = preview;
  const lineCount = useHasLargeText() && prefix === undefined ? 2 : 1;
  return (
    <View style={styles.line}>
      {prefix !== undefined && (
        <Text
          variant="subhead"
          color={kind === 'draft' ? 'danger' : 'text'}
          numberOfLines={1}
          style={styles.prefix}
        >
          {prefix}:
        </Text>
      )}
      {icon && <Icon icon={icon} color={COLORS_BY_KIND[kind]} size={16} />}
      <Text
        variant="subhead"
        color={COLORS_BY_KIND[kind]}
        weight={kind === 'talking' ? 'medium' : 'regular'}
        numberOfLines={lineCount}
        directionFrom={text}
        style={styles.text}
      >
        {children ?? text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  prefix: { flexShrink: 0, maxWidth: '50%', writingDirection: 'ltr' },
  text: { flexShrink: 1 },
});
