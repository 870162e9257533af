import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
} from 'expo/config-plugins';

const APPLICATION_ID = 'org.allone.messenger';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'All One',
  slug: 'all-one-messenger',
  scheme: 'allone',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Lets an incoming call or an SOS through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSPhotoLibraryUsageDescription: 'Choose photos to send in chats or use as a profile picture.',
      // The share sheet's Save Image action requires this text.
      NSPhotoLibraryAddUsageDescription: 'Save photos from your chats.',
      NSMicrophoneUsageDescription: 'Talk in calls, on the walkie-talkie and to Alexa.',
      NSLocalNetworkUsageDescription: 'Connect to an All One server on your own network.',
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.VIBRATE',
    ],
    // Expo's template declares these. The system photo picker needs no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // react-native-notify-kit declares this for timed notifications, which the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  // react-native-maps crashes on Android without a key, so such a build shows lists instead.
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    '@config-plugins/react-native-webrtc',
    // The default adds a second Android foreground service, for lock-screen media controls.
    ['expo-audio', { enableBackgroundPlayback: false }],
    // iOS ends an app at launch if it was built with Xcode 27 and has no scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: "Take photos to send, and scan a friend's QR code.",
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find people nearby, and share your location with the circles that you join.',
        locationAlwaysAndWhenInUsePermission:
          'Keep sharing your location with your circles while the app is closed.',
        // Only iOS 10 and earlier read this text.
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'All One does not use your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-notifications', { enableBackgroundRemoteNotifications: true }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            types: ['specialUse', 'microphone'],
            specialUseSubtype: 'Receives messages and calls from a self-hosted server',
          },
          // expo-notifications' plugin deletes every resource named `notification_icon`.
          icons: [
            { name: 'status_bar_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0E1015' },
      },
    ],
  ],
};

/**
 * Android otherwise mirrors every screen for a right-to-left system language, while the English
 * text and the gestures' directions stay as they are.
 */
function withLeftToRightLayout(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

// The call does nothing if a scene has started React Native within the delay, as on a launch by the
// user. A development build leaves the start to its launcher.
const BACKGROUND_LAUNCH_SWIFT = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

/**
 * Expo starts React Native only when a scene connects. iOS can relaunch the app without one, for a
 * location update or a background push, and the tasks that handle those are JavaScript.
 */
function withBackgroundLaunch(baseConfig: ExpoConfig): ExpoConfig {
  return withAppDelegate(baseConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: BACKGROUND_LAUNCH_SWIFT,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'background-launch',
      comment: '//',
    }).contents;
    return delegateConfig;
  });
}

export default withBackgroundLaunch(withLeftToRightLayout(config));
