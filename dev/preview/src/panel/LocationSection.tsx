import type { PermissionStatus } from '@all-one/mobile/src/platform/permission';
import { useEffect, useState, type ReactElement } from 'react';
import { emitDeviceEvent } from '../device-events';
import {
  getDeviceLocation,
  POSITION_PRESETS,
  subscribeToDeviceLocation,
  updateDeviceLocation,
  type DeviceLocation,
} from '../device-location';
import { DeviceSettingSwitch } from './DeviceSettingSwitch';
import { PositionForm } from './PositionForm';
import { Switch } from './Switch';

export function LocationSection(): ReactElement {
  const [location, setLocation] = useState(getDeviceLocation);
  useEffect(() => subscribeToDeviceLocation(() => setLocation(getDeviceLocation())), []);

  function changeLocation(changes: Partial<DeviceLocation>): void {
    updateDeviceLocation(changes);
    setLocation(getDeviceLocation());
  }

  function changeSystemSetting(changes: Partial<DeviceLocation>): void {
    changeLocation(changes);
    emitDeviceEvent('systemSettings', 'location');
  }

  return (
    <section id="location">
      <h2>Location</h2>
      <div className="card">
        <label className="row">
          Location permission
          <select
            value={location.permission}
            onChange={({ target }) =>
              changeSystemSetting({ permission: target.value as PermissionStatus })
            }
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <Switch
          label="Location services"
          isOn={location.areServicesEnabled}
          onChange={(areServicesEnabled) => changeSystemSetting({ areServicesEnabled })}
        />
        <Switch
          label="Position signal"
          isOn={location.hasSignal}
          onChange={(hasSignal) => changeLocation({ hasSignal })}
        />
        <DeviceSettingSwitch label="Allowed all the time" setting="alwaysLocation" />
        <DeviceSettingSwitch label="Low battery" setting="lowBattery" />
        <DeviceSettingSwitch label="Map support (after a reload)" setting="mapSupport" />
        <PositionForm
          key={JSON.stringify(location.position)}
          position={location.position}
          onMove={(position) => changeLocation({ position })}
        />
        <div className="row wrapping">
          {POSITION_PRESETS.map(({ label, coordinates }) => (
            <button
              key={label}
              onClick={() => changeLocation({ position: { ...location.position, ...coordinates } })}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
