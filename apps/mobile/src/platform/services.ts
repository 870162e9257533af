import type { ClientPlatform } from '@all-one/client';
import { createContext, useContext, type ComponentType } from 'react';
import type { AudioRouting } from './audio-routing';
import type { Clipboard } from './clipboard';
import type { Haptics } from './haptics';
import type { ImagePicker } from './image-picker';
import type { Links } from './links';
import type { Location } from './location';
import type { Maps } from './maps';
import type { Notifications } from './notifications';
import type { QrScanner } from './qr-scanner';
import type { Sharing } from './sharing';
import type { Sounds } from './sounds';
import type { SystemUi } from './system-ui';
import type { WebViewProps } from './web-view';

/** Every device capability that the app uses. The entry point passes them to `AppRuntime`. */
export interface Services extends ClientPlatform {
  audioRouting: AudioRouting;
  clipboard: Clipboard;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  location: Location;
  maps: Maps;
  notifications: Notifications;
  qrScanner: QrScanner;
  sharing: Sharing;
  sounds: Sounds;
  systemUi: SystemUi;
  WebView: ComponentType<WebViewProps>;
  /** The server that Sign-in offers. If null, Sign-in asks for an address. */
  defaultServerUrl: string | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
