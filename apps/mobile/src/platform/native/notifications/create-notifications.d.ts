import type { Notifications } from '../../notifications';

/**
 * Each platform links only its own library (`expo.autolinking` in package.json), because
 * expo-notifications would add Firebase to the Android build.
 */
export function createNotifications(): Notifications;
