export const SHARING_TEXT = {
  title: 'Sharing your location',
  body: 'Your circles can see where you are.',
};

export const STOPPED_TEXT = {
  title: 'Location sharing has stopped',
  body: 'Open All One to share with your circles again.',
};

/** What the system tells the user about sharing, besides expo-location's own indicator. */
export interface SharingNotices {
  /** Called every minute while updates run. */
  confirmRunning(wasStartedInForeground: boolean): Promise<void>;
  /** The system does not let updates start until the user opens the app. */
  showStoppedNotice(): Promise<void>;
  cancelNotices(): Promise<void>;
}
