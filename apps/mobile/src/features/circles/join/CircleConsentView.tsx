import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { InlineError } from '../../../ui/InlineError';
import { PersonRow } from '../../../ui/PersonRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { createThemedStyles, SIZES } from '../../../ui/theme';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';
import { CircleHeading } from '../CircleHeading';
import { SharingTerms } from '../sharing/SharingTerms';

export interface CircleConsentViewProps {
  name: string;
  members: Profile[];
  /** Omitted if the user entered a code. */
  inviter?: Profile;
  isAccepting: boolean;
  isDeclining: boolean;
  error?: string;
  onAccept: () => void;
  onDecline: () => void;
  onOpenProfile: (userId: string) => void;
  onBack: () => void;
}

export function CircleConsentView(props: CircleConsentViewProps): ReactElement {
  const { name, members, inviter, isAccepting, isDeclining, error } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inviterLine = inviter ? `${getDisplayName(inviter)} invited you to this circle.\n` : '';
  return (
    <Screen variant="grouped">
      <StackHeader title="Invitation" onBack={props.onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <CircleHeading
          name={name}
          members={members}
          description={`${inviterLine}Nothing is shared until you accept.`}
        />
        <Section
          title="Who will see your location"
          footer="Members can invite more people. You're told when someone joins."
        >
          {members.map((member) => (
            <PersonRow
              key={member.id}
              avatar={<UserAvatar profile={member} size={36} />}
              title={getDisplayName(member)}
              onPress={() => props.onOpenProfile(member.id)}
            />
          ))}
        </Section>
        <SharingTerms />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {error !== undefined && <InlineError message={error} />}
        <Button
          label="Accept and share location"
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={props.onAccept}
        />
        <Button
          label="Decline"
          variant="plain"
          isCompact
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={props.onDecline}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 16, padding: SIZES.screenMargin, paddingTop: 0 },
  footer: {
    gap: 6,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
