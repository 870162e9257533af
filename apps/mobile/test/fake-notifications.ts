import { act } from '@testing-library/react-native';
import type {
  ApnsNotifications,
  NotificationEvent,
  NotificationEventHandler,
  SocketNotifications,
} from '../src/platform/notifications';

function createBaseNotifications() {
  const displayedById = new Map();
  let handleEvent: NotificationEventHandler;
  return {
    displayedById,
    /** Resolves when the app has handled `event`. */
    emitEvent: (event: NotificationEvent) => act(() => handleEvent(event)),
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    listNotifications: async () => [...displayedById.values()],
    cancelNotification: async (id: string) => void displayedById.delete(id),
    setEventHandler: (handler: NotificationEventHandler) => void (handleEvent = handler),
    stopDelivery: jest.fn(async () => displayedById.clear()),
  };
}

export function createFakeSocketNotifications() {
  const base = createBaseNotifications();
  return {
    ...base,
    transport: 'socket',
    showNotification: jest.fn(async (item) => void base.displayedById.set(item.id, item)),
    setServiceMode: jest.fn().mockResolvedValue(undefined),
    getSpecialPermissions: jest
      .fn()
      .mockResolvedValue({ batteryExemption: true, fullScreenIntent: true }),
    requestSpecialPermission: jest.fn().mockResolvedValue(undefined),
  } satisfies SocketNotifications;
}

export function createFakeApnsNotifications() {
  return {
    ...createBaseNotifications(),
    transport: 'apns',
    registerWithApns: async () => ({ pushToken: 'a1'.repeat(32), isSandbox: false }),
    setBadgeCount: jest.fn().mockResolvedValue(undefined),
  } satisfies ApnsNotifications;
}
