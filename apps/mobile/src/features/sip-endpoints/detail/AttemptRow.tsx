import type { SipAttempt } from '@all-one/protocol';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import { formatActivityTime } from '../../../ui/time-format';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import {
  canAllowAddress,
  describeAttempt,
  formatAttemptDetails,
  type AttemptDescription,
} from './attempt-labels';

const TONE_ICONS: Record<AttemptDescription['tone'], ComponentProps<typeof Icon>> = {
  success: { icon: CircleCheck, color: 'success' },
  neutral: { icon: CircleMinus, color: 'secondaryText' },
  problem: { icon: CircleAlert, color: 'danger' },
};

export interface AttemptRowProps {
  attempt: SipAttempt;
  startOfTodayMs: number;
  onAllowAddress: (address: string) => void;
}

export function AttemptRow({ attempt, ...props }: AttemptRowProps): ReactElement {
  const { tone, title, advice } = describeAttempt(attempt);
  const hasLargeText = useHasLargeText();
  return (
    <RowContainer style={styles.row}>
      {!hasLargeText && <Icon {...TONE_ICONS[tone]} />}
      <View style={styles.fill}>
        <View accessible>
          <View style={!hasLargeText && styles.titleLine}>
            <Text style={!hasLargeText && styles.fill}>{title}</Text>
            <Text variant="footnote" color="secondaryText">
              {formatActivityTime(attempt.lastOccurredAt, props.startOfTodayMs)}
            </Text>
          </View>
          <Text variant="footnote" color="secondaryText">
            {formatAttemptDetails(attempt)}
          </Text>
          {advice !== undefined && (
            <Text variant="footnote" style={styles.advice}>
              {advice}
            </Text>
          )}
        </View>
        {canAllowAddress(attempt) && (
          <Button
            label={`Allow ${attempt.sourceAddress}`}
            variant="tinted"
            isCompact
            onPress={() => props.onAllowAddress(attempt.sourceAddress)}
            style={styles.button}
          />
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 12 },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  advice: { marginTop: 4 },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 10 },
});
