import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { SwitchRow } from '../../../ui/SwitchRow';
import { createThemedStyles } from '../../../ui/theme';

export interface SharingControlProps {
  isPaused: boolean;
  isLocationOff: boolean;
  isSosActive: boolean;
  isEndingSos: boolean;
  onChangePaused: (isPaused: boolean) => void;
  onEndSos: () => void;
}

/** The pause switch. An SOS replaces it, because pausing would end the SOS. */
export function SharingControl(props: SharingControlProps): ReactElement {
  const { isPaused, isLocationOff } = props;
  const styles = useStyles();
  if (props.isSosActive) {
    return (
      <Notice
        tone="danger"
        icon={Siren}
        title="Your SOS is on"
        description="Your circle has been alerted."
      >
        <Button
          label="End SOS"
          variant="destructive"
          isCompact
          isLoading={props.isEndingSos}
          onPress={props.onEndSos}
        />
      </Notice>
    );
  }
  const activeTitle = isLocationOff ? 'Share when location is on' : 'Sharing your location';
  return (
    <Card style={styles.card}>
      <SwitchRow
        icon={isPaused ? MapPinOff : MapPin}
        iconGradient={isPaused || isLocationOff ? undefined : 'green'}
        title={isPaused ? 'Sharing paused' : activeTitle}
        subtitle={isPaused ? 'Switch on to see and be seen' : 'Switch off to pause'}
        isOn={!isPaused}
        onChange={(isOn) => props.onChangePaused(!isOn)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.inputBackground },
}));
