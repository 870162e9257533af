const DISABLED_FEATURES = [
  'PaintHolding',
  // Even headless, each window would render its toolbar in a process of its own.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // An mDNS candidate cannot be resolved without a network.
  'WebRtcHideLocalIpsWithMdns',
];

export const CHROMIUM_FLAGS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  // Drawing on the CPU is cheaper than emulating a GPU.
  '--disable-gpu',
  '--disable-software-rasterizer',
  // WebRTC runs unattended, on a machine that has no microphone and no network.
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--use-fake-device-for-media-stream',
];
