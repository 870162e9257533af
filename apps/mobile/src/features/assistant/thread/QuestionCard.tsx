import type { SUGGESTED_ASSISTANT_QUESTIONS } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII, type GradientName } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';

type Question = (typeof SUGGESTED_ASSISTANT_QUESTIONS)[number];

const QUESTION_TILES: Record<Question, { icon: LucideIcon; gradient: GradientName }> = {
  'What time is it?': { icon: Clock, gradient: 'violet' },
  "What's the date today?": { icon: CalendarDays, gradient: 'teal' },
  'Tell me a joke': { icon: PartyPopper, gradient: 'pink' },
  'Flip a coin': { icon: Coins, gradient: 'amber' },
};

interface QuestionCardProps {
  question: Question;
  onPress: () => void;
}

/** Takes half of a wrapping row, or all of it with large text. */
export function QuestionCard({ question, onPress }: QuestionCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { icon, gradient } = QUESTION_TILES[question];
  return (
    <Pressable style={[styles.card, hasLargeText && styles.fullWidth]} onPress={onPress}>
      {!hasLargeText && (
        <GradientTile gradient={gradient} size={30} radius={9}>
          <Icon icon={icon} color="onFill" size={18} />
        </GradientTile>
      )}
      <Text variant="subhead" weight="semibold">
        {question}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.inputBackground,
  },
  fullWidth: { flexBasis: '100%' },
}));
