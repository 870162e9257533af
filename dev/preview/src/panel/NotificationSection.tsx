import type { NotificationEvent } from '@all-one/mobile/src/platform/notifications';
import { useEffect, useState, type ReactElement } from 'react';
import { emitDeviceEvent } from '../device-events';
import { loadTray, subscribeToTray } from '../notification-tray';
import { DeviceSettingSwitch } from './DeviceSettingSwitch';
import { Switch } from './Switch';
import { TrayEntry } from './TrayEntry';
import { useDeviceSetting } from './use-device-setting';
import './tray.css';

const LAUNCHING_EVENT_TYPES = ['open', 'accept', 'openCurrentCall'];

export function NotificationSection(): ReactElement {
  const [isInBackground, setIsInBackground] = useDeviceSetting('appInBackground');
  const [{ notifications, serviceMode, isSharingLocation }, setTray] = useState(loadTray);
  useEffect(() => subscribeToTray(setTray), []);

  function sendEvent(event: NotificationEvent): void {
    if (LAUNCHING_EVENT_TYPES.includes(event.type)) setIsInBackground(false);
    emitDeviceEvent('notification', JSON.stringify(event));
  }

  return (
    <section id="notifications">
      <h2>Notifications</h2>
      <div className="card">
        <Switch label="App in background" isOn={isInBackground} onChange={setIsInBackground} />
        <ul className="tray" aria-label="Notification tray">
          {serviceMode === 'call' && (
            <li className="tray-entry">
              <button
                className="tray-content"
                onClick={() => sendEvent({ type: 'openCurrentCall' })}
              >
                <strong>Call in progress</strong>
              </button>
              <div>
                <button onClick={() => sendEvent({ type: 'hangUp' })}>Hang up</button>
              </div>
            </li>
          )}
          {isSharingLocation && (
            <li className="tray-entry">
              <button className="tray-content" onClick={() => setIsInBackground(false)}>
                <strong>Sharing your location</strong>
              </button>
            </li>
          )}
          {notifications.map((notification) => (
            <TrayEntry key={notification.id} notification={notification} onEvent={sendEvent} />
          ))}
        </ul>
        <DeviceSettingSwitch label="Notification permission" setting="notificationPermission" />
        <DeviceSettingSwitch label="Battery exemption" setting="batteryExemption" />
        <DeviceSettingSwitch label="Full-screen calls" setting="fullScreenIntent" />
      </div>
    </section>
  );
}
