import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../../platform/services';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { canReact, findReactionEmoji } from '../actions/message-actions';
import { useMessageContext, type MessageProps } from '../message-context';

const HIT_SLOP = { top: 8, bottom: 8 };

interface ReactionPillsProps extends MessageProps {
  style: StyleProp<ViewStyle>;
}

export function ReactionPills({ message, style }: ReactionPillsProps): ReactElement {
  const { currentUserId, canSend, onToggleReaction, onAction } = useMessageContext();
  const { haptics } = useServices();
  const styles = useStyles();
  const ownEmoji = findReactionEmoji(message, currentUserId);
  const emojis = message.reactions.map((reaction) => reaction.emoji);

  function openInfo(): void {
    haptics.playEffect('impact');
    onAction('info', message);
  }

  return (
    <View style={[styles.pills, message.isOwn && styles.ownPills, style]}>
      {[...new Set(emojis)].map((emoji) => {
        const count = emojis.filter((candidate) => candidate === emoji).length;
        const isSelected = emoji === ownEmoji;
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            aria-label={`${emoji}, ${count} ${count === 1 ? 'reaction' : 'reactions'}`}
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            disabled={!canReact(message, canSend)}
            onPress={() => onToggleReaction(message, emoji)}
            onLongPress={openInfo}
            style={[styles.pill, isSelected && styles.selectedPill]}
          >
            <Text variant="footnote">{emoji}</Text>
            <Text
              variant="footnote"
              weight="semibold"
              color={isSelected ? 'accent' : 'secondaryText'}
            >
              {count}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -6, paddingHorizontal: 8 },
  ownPills: { justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: 20,
    backgroundColor: colors.inputBackground,
  },
  selectedPill: { backgroundColor: colors.accentTint },
}));
