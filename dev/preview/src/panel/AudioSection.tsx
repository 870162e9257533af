import { useEffect, useState, type ReactElement } from 'react';
import { subscribeToDeviceEvent } from '../device-events';
import { getTestToneHz, setTestToneHz, TEST_TONES_HZ } from '../test-tone';
import { DeviceSettingSwitch } from './DeviceSettingSwitch';
import { TalkButtonSwitch } from './TalkButtonSwitch';

export function AudioSection(): ReactElement {
  const [heardTones, setHeardTones] = useState('');
  useEffect(() => subscribeToDeviceEvent('tones', setHeardTones), []);

  return (
    <section id="audio">
      <h2>Audio</h2>
      <div className="card">
        <label className="row">
          Tones heard
          <output>{heardTones || 'None'}</output>
        </label>
        <DeviceSettingSwitch label="Microphone permission" setting="microphonePermission" />
        <DeviceSettingSwitch label="Bluetooth headset" setting="bluetoothHeadset" />
        <DeviceSettingSwitch label="Test-tone microphone" setting="testToneMicrophone" />
        <TalkButtonSwitch />
        <label className="row">
          Tone sent
          <select
            defaultValue={getTestToneHz()}
            onChange={(event) => setTestToneHz(Number(event.target.value))}
          >
            {TEST_TONES_HZ.map((frequencyHz) => (
              <option key={frequencyHz} value={frequencyHz}>
                {frequencyHz} Hz
              </option>
            ))}
          </select>
        </label>
      </div>
    </section>
  );
}
