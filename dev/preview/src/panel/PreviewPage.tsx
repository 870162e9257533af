import { useAppFonts } from '@all-one/mobile/src/ui/use-app-fonts';
import { useState, type ReactElement } from 'react';
import { buildPreviewUrl, parameters } from '../parameters';
import { ActivityLog } from './ActivityLog';
import { AlexaSection } from './AlexaSection';
import { AudioSection } from './AudioSection';
import { DeskPhoneSection } from './DeskPhoneSection';
import { DeviceEventForm } from './DeviceEventForm';
import { DeviceSettingSwitch } from './DeviceSettingSwitch';
import { LocationSection } from './LocationSection';
import { NotificationSection } from './NotificationSection';
import { SectionLinks } from './SectionLinks';
import { SignInCodeList } from './SignInCodeList';
import { StorySection } from './StorySection';
import { Switch } from './Switch';
import './page.css';
import './panel.css';

const LARGE_FONT_SCALE = 2;

/** The screen is an iframe, so the app's window, modals and sheets have the size of a phone. */
export function PreviewPage(): ReactElement {
  useAppFonts();
  const [isDark, setIsDark] = useState(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [fontScale, setFontScale] = useState(parameters.fontScale);
  const screenUrl = buildPreviewUrl({ view: 'screen', fontScale: String(fontScale) });
  return (
    <div className="page" style={{ colorScheme: isDark ? 'dark' : 'light' }}>
      <iframe className="phone" title="Phone" src={screenUrl} />
      <aside className="panel">
        <header>
          <h1>Device {parameters.deviceId}</h1>
          <SectionLinks />
        </header>
        <div id="device" className="card">
          <DeviceSettingSwitch label="Airplane mode" setting="airplaneMode" />
          <DeviceSettingSwitch label="Camera permission" setting="cameraPermission" />
          <Switch label="Dark mode" isOn={isDark} onChange={setIsDark} />
          <Switch
            label="Large text"
            isOn={fontScale > 1}
            onChange={(isOn) => setFontScale(isOn ? LARGE_FONT_SCALE : 1)}
          />
        </div>
        {parameters.controlUrl !== null && <SignInCodeList controlUrl={parameters.controlUrl} />}
        <NotificationSection />
        <AudioSection />
        <LocationSection />
        {parameters.controlUrl !== null && <DeskPhoneSection controlUrl={parameters.controlUrl} />}
        {parameters.controlUrl !== null && <AlexaSection controlUrl={parameters.controlUrl} />}
        <section id="links">
          <h2>QR codes and links</h2>
          <div className="card">
            <DeviceEventForm type="scan" label="QR code text" submitLabel="Scan" />
            <DeviceEventForm type="link" label="allone:// link" submitLabel="Open" />
          </div>
        </section>
        <ActivityLog />
        <StorySection />
      </aside>
    </div>
  );
}
