import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { BAR_LINE_PROPS, Text, type TextProps } from '../../../ui/Text';
import { SIZES, useTheme } from '../../../ui/theme';
import { getCallTitle, type DisplayedCall } from '../displayed-call';

export const CALL_BAR_HEIGHT = SIZES.touchTarget;

const TEXT_PROPS: TextProps = { ...BAR_LINE_PROPS, variant: 'subhead', color: 'onFill' };

interface CallBarViewProps {
  call: DisplayedCall;
  onPress: () => void;
}

export function CallBarView({ call, onPress }: CallBarViewProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { status, statusText, isMuted } = call;
  const title = getCallTitle(call);
  const isDisconnected = status === 'reconnecting' || status === 'ended';
  const backgroundColor = isDisconnected ? colors.toastFill : colors.successFill;
  return (
    <View style={[styles.bar, { paddingTop: insets.top, backgroundColor }]}>
      <StatusBar style="light" />
      <Pressable
        aria-label="Return to call"
        aria-valuetext={`${title}, ${statusText}${isMuted ? ', muted' : ''}`}
        onPress={() => onPress()}
        style={styles.content}
      >
        <Icon icon={isMuted ? MicOff : Phone} color="onFill" size={18} />
        <Text
          {...TEXT_PROPS}
          weight="semibold"
          align="left"
          directionFrom={title}
          style={styles.title}
        >
          {title}
        </Text>
        <Text {...TEXT_PROPS} weight="medium" isTabular>
          {status === 'incoming' ? 'Incoming call' : statusText}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: CALL_BAR_HEIGHT,
    paddingHorizontal: SIZES.screenMargin,
  },
  title: { flex: 1 },
});
