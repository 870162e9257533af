import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore, type ReactElement } from 'react';
import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';

const CLOCK_INTERVAL_MS = 1000;

export function SystemBars(): ReactElement {
  const time = useSyncExternalStore(subscribeToClock, formatCurrentTime);
  const isAirplaneMode = useSyncExternalStore(subscribeToAirplaneMode, () =>
    getDeviceSetting('airplaneMode'),
  );
  return (
    <div aria-hidden>
      <div className="status-bar">
        <time>{time}</time>
        {isAirplaneMode ? <Plane size={18} /> : <Wifi size={19} />}
        <BatteryFull size={24} />
      </div>
      <div className="home-bar" />
    </div>
  );
}

function subscribeToAirplaneMode(listener: () => void): () => void {
  return subscribeToDeviceSetting('airplaneMode', listener);
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}
