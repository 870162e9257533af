import { SUGGESTED_ASSISTANT_QUESTIONS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { AssistantAvatar } from '../AssistantAvatar';
import { QuestionCard } from './QuestionCard';

export function SuggestedQuestions({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!hasLargeText && <AssistantAvatar size={80} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        What can Alexa help with?
      </Text>
      <Text variant="subhead" color="secondaryText" align="center">
        Type, hold the microphone, or try one of these.
      </Text>
      <View style={styles.questions}>
        {SUGGESTED_ASSISTANT_QUESTIONS.map((question) => (
          <QuestionCard key={question} question={question} onPress={() => onAsk(question)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20 },
  title: { marginTop: 12 },
  questions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginTop: 20,
  },
});
