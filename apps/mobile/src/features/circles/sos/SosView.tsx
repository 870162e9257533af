import { SOS_COUNTDOWN_SECONDS } from '@all-one/protocol';
import { StatusBar } from 'expo-status-bar';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ColorSchemeContext, createThemedStyles, SIZES } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { ProgressRing } from '../../messages/ProgressRing';

const RING_SIZE = 184;

export interface SosViewProps {
  circleName: string;
  remainingSeconds: number;
  isSending: boolean;
  /** Why the SOS could not be sent. */
  error?: string;
  onSend: () => void;
  onClose: () => void;
}

export function SosView(props: SosViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (props.error !== undefined) return <Failure {...props} />;
  return (
    <View testID="sos-countdown" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      {/* The red background is the same in both themes, so its buttons are too. */}
      <ColorSchemeContext value="light">
        <Countdown {...props} />
      </ColorSchemeContext>
    </View>
  );
}

function Countdown({
  circleName,
  remainingSeconds,
  isSending,
  onSend,
  onClose,
}: SosViewProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(isSending ? 'Sending SOS' : `SOS in ${remainingSeconds}`);
  return (
    <>
      <ScrollView contentContainerStyle={styles.message}>
        <View style={styles.disc}>
          <View style={StyleSheet.absoluteFill}>
            <ProgressRing
              fraction={isSending ? 0 : remainingSeconds / SOS_COUNTDOWN_SECONDS}
              size={RING_SIZE}
              strokeWidth={8}
              color="onFill"
            />
          </View>
          {isSending ? (
            <Icon icon={Siren} color="onFill" size={76} strokeWidth={1.6} />
          ) : (
            <Text color="onFill" weight="bold" allowFontScaling={false} style={styles.seconds}>
              {remainingSeconds}
            </Text>
          )}
        </View>
        <Text role="heading" variant="largeTitle" color="onFill" align="center">
          {isSending ? 'Sending SOS…' : 'About to send an SOS'}
        </Text>
        <Text color="onFill" align="center">
          This does not call emergency services. It alerts everyone in {circleName} and shares your
          location, even if paused.
        </Text>
      </ScrollView>
      <Footer>
        <Button
          label="Send now"
          variant="destructive"
          isLoading={isSending}
          onPress={onSend}
          style={styles.outlinedButton}
        />
        <Button
          label="Cancel"
          variant="destructiveTinted"
          isDisabled={isSending}
          onPress={onClose}
        />
      </Footer>
    </>
  );
}

/** Has no red background, so that it cannot be mistaken for an active SOS. */
function Failure({ error, onSend, onClose }: SosViewProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  useAnnouncement('SOS not sent');
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.message}>
        {!hasLargeText && (
          <View style={[styles.disc, styles.failureDisc]}>
            <Icon icon={TriangleAlert} color="danger" size={76} strokeWidth={1.6} />
          </View>
        )}
        <Text role="heading" variant="largeTitle" color="danger" align="center">
          SOS not sent
        </Text>
        <Text weight="semibold" align="center">
          {"If you're in danger, call your local emergency number."}
        </Text>
        <Text color="secondaryText" align="center">
          {error}
        </Text>
      </ScrollView>
      <Footer>
        <Button label="Try again" variant="destructive" onPress={onSend} />
        <Button label="Close" variant="plain" onPress={onClose} />
      </Footer>
    </Screen>
  );
}

/** Does not scroll, so that Cancel is on screen during the countdown at every text size. */
function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { marginBottom: insets.bottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.dangerFill },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    marginBottom: 20,
  },
  failureDisc: { borderRadius: RING_SIZE / 2, backgroundColor: colors.dangerTint },
  seconds: { fontSize: 88, lineHeight: 104 },
  footer: { gap: 10, padding: SIZES.screenMargin },
  outlinedButton: { borderWidth: 1.5, borderColor: colors.onFill },
}));
