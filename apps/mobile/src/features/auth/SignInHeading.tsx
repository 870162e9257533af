import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OrbitIllustration } from '../../ui/OrbitIllustration';
import { Text } from '../../ui/Text';

const MIN_TALL_WINDOW_HEIGHT = 780;

export function SignInHeading(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.heading, height >= MIN_TALL_WINDOW_HEIGHT && styles.tallHeading]}>
      <OrbitIllustration icon={MessageCircle} satelliteIcons={[Radio, MapPin, Phone]} />
      <View style={styles.text}>
        <Text role="heading" variant="largeTitle" align="center">
          All One Messenger
        </Text>
        <Text variant="subhead" color="secondaryText" align="center" style={styles.tagline}>
          Chat, call, talk live and find your people, all in one place.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 16, paddingTop: 8 },
  tallHeading: { gap: 30, paddingTop: 54, paddingBottom: 16 },
  text: { alignItems: 'center', gap: 8 },
  tagline: { maxWidth: 290 },
});
