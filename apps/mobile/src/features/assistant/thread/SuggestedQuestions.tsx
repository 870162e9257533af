import { SUGGESTED_ASSISTANT_QUESTIONS } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { AssistantAvatar } from '../AssistantAvatar';

const QUESTION_ICONS: Record<(typeof SUGGESTED_ASSISTANT_QUESTIONS)[number], LucideIcon> = {
  'What time is it?': Clock,
  "What's the date today?": CalendarDays,
  'Tell me a joke': PartyPopper,
  'Flip a coin': Coins,
};

export function SuggestedQuestions({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasLargeText && styles.narrowMargins]}
    >
      {!hasLargeText && <AssistantAvatar size={96} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        What can Alexa help with?
      </Text>
      <Text variant="subhead" color="secondaryText" align="center">
        Type a question, hold the microphone to talk, or try one of these.
      </Text>
      <View style={styles.questions}>
        {SUGGESTED_ASSISTANT_QUESTIONS.map((question) => (
          <Button
            key={question}
            label={question}
            icon={QUESTION_ICONS[question]}
            variant="tinted"
            isCompact
            style={styles.question}
            onPress={() => onAsk(question)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 32 },
  narrowMargins: { padding: SIZES.screenMargin },
  title: { marginTop: 12 },
  questions: { alignItems: 'center', gap: 8, marginTop: 18 },
  question: { paddingHorizontal: 18, borderRadius: SIZES.touchTarget / 2 },
});
