import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { AvatarStack } from './AvatarStack';

interface CircleHeadingProps {
  name: string;
  members: Profile[];
  description: string;
}

/** The top of a screen with the grouped background. */
export function CircleHeading({ name, members, description }: CircleHeadingProps): ReactElement {
  const avatarSize = useHasLargeText() ? 44 : 68;
  return (
    <View style={styles.heading}>
      <AvatarStack
        profiles={members}
        size={avatarSize}
        maxCount={4}
        ringColor="groupedBackground"
      />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center" directionFrom={name}>
          {name}
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 12, paddingTop: 4 },
  text: { alignSelf: 'stretch', gap: 2 },
});
