import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { OrbitIllustration } from '../../../ui/OrbitIllustration';
import { Sheet } from '../../../ui/Sheet';
import { SIZES } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';

const CONTENT_BY_PERMISSION = {
  notifications: {
    title: 'Never miss a message or call',
    description:
      "Turn on notifications so that your phone rings and shows new messages when the app isn't open.",
    label: 'Turn on notifications',
    icon: Bell,
  },
  batteryExemption: {
    title: 'Get calls while your phone sleeps',
    description:
      'Android pauses apps to save battery. Let All One run in the background so that calls and messages arrive on time.',
    label: 'Run in the background',
    icon: BatteryCharging,
  },
};

export interface PermissionSheetProps {
  permission: keyof typeof CONTENT_BY_PERMISSION;
  isOpen: boolean;
  onAllow: () => void;
  onClose: () => void;
}

export function PermissionSheet({
  permission,
  isOpen,
  onAllow,
  onClose,
}: PermissionSheetProps): ReactElement {
  const { title, description, label, icon } = CONTENT_BY_PERMISSION[permission];
  const hasLargeText = useHasLargeText();
  return (
    <Sheet isOpen={isOpen} title={title} description={description} onClose={onClose}>
      {!hasLargeText && (
        <OrbitIllustration icon={icon} satelliteIcons={[Radio, MessageCircle, Phone]} />
      )}
      <View style={styles.buttons}>
        <Button label={label} onPress={onAllow} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, paddingHorizontal: SIZES.screenMargin, paddingTop: 16 },
});
