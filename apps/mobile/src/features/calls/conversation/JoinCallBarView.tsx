import type { Call, Conversation } from '@all-one/protocol';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles, RADII } from '../../../ui/theme';
import { getFirstName } from '../../users/first-name';

interface JoinCallBarViewProps {
  call: Call;
  conversation: Conversation;
  onJoin: () => void;
}

export function JoinCallBarView({
  call,
  conversation,
  onJoin,
}: JoinCallBarViewProps): ReactElement {
  const styles = useStyles();
  const isOnOtherDevice = call.ownParticipation?.state === 'joined';
  const names = conversation.members
    .filter(({ id }) =>
      call.participants.some(({ userId, state }) => userId === id && state === 'joined'),
    )
    .map(getFirstName);
  return (
    <View style={styles.bar}>
      <Icon icon={PhoneCall} color="success" />
      <View accessible style={styles.text}>
        <Text variant="subhead" weight="semibold" color="success" {...BAR_LINE_PROPS}>
          Call in progress
        </Text>
        <Text variant="footnote" color="secondaryText" {...BAR_LINE_PROPS}>
          {isOnOtherDevice ? 'On your other device' : names.join(', ')}
        </Text>
      </View>
      {!isOnOtherDevice && (
        <Button label="Join" variant="success" isCompact onPress={onJoin} style={styles.button} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    marginHorizontal: 12,
    marginVertical: 8,
    padding: 6,
    paddingStart: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.successTint,
  },
  text: { flex: 1 },
  button: { paddingHorizontal: 20 },
}));
