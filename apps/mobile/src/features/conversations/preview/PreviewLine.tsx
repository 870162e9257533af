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
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.preview, !hasLargeText && styles.row]}>
      {prefix !== undefined && (
        <Text
          variant="subhead"
          color={kind === 'draft' ? 'danger' : 'text'}
          numberOfLines={1}
          style={[styles.prefix, !hasLargeText && styles.inlinePrefix]}
        >
          {prefix}:
        </Text>
      )}
      <View style={[styles.row, styles.shrinkable]}>
        {icon && <Icon icon={icon} color={COLORS_BY_KIND[kind]} size={16} />}
        <Text
          variant="subhead"
          color={COLORS_BY_KIND[kind]}
          weight={kind === 'talking' ? 'medium' : 'regular'}
          numberOfLines={hasLargeText ? 2 : 1}
          directionFrom={text}
          style={styles.shrinkable}
        >
          {children ?? text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  prefix: { writingDirection: 'ltr' },
  inlinePrefix: { flexShrink: 0, maxWidth: '50%' },
  shrinkable: { flexShrink: 1, minWidth: 0 },
});
