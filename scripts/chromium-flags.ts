/** Lets Chromium use WebRTC unattended, on a machine that has no microphone and no network. */
export const CHROMIUM_WEB_RTC_FLAGS = [
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  '--use-fake-device-for-media-stream',
];
