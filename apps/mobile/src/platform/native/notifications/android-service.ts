import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType as ServiceType,
  TimeUnit,
  TriggerType,
  type IntervalTrigger,
  type Notification,
} from 'react-native-notify-kit';
import type { ServiceMode } from '../../notifications';
import { prepareChannel } from './android-channels';

const NOTIFICATION_ID = 'service';

/**
 * The library restarts no service. WorkManager runs this trigger after process death and after a
 * reboot, and displaying its notification starts the service. 15 minutes is the shortest interval.
 */
const RESTART_TRIGGER: IntervalTrigger = {
  type: TriggerType.INTERVAL,
  interval: 15,
  timeUnit: TimeUnit.MINUTES,
};

const CONTENT_BY_MODE: Record<ServiceMode, Notification> = {
  connection: {
    title: 'Ready for messages and calls',
    android: {
      category: AndroidCategory.SERVICE,
      foregroundServiceTypes: [ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  },
  call: {
    title: 'Call in progress',
    body: 'Tap to return to the call',
    android: {
      category: AndroidCategory.CALL,
      foregroundServiceTypes: [
        ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      pressAction: { id: 'openCurrentCall', launchActivity: 'default' },
      actions: [{ title: 'Hang up', pressAction: { id: 'hangUp' } }],
    },
  },
};

/** The foreground service, which keeps the process and its timers running without an activity. */
export class AndroidService {
  private mode: ServiceMode | null = null;
  private finishTask: (() => void) | null = null;

  /** The service stays in the foreground for as long as its task is pending. */
  registerTask(onStart: () => void): void {
    notifee.registerForegroundService(
      () =>
        new Promise((resolve) => {
          this.finishTask = resolve;
          onStart();
        }),
    );
  }

  async setMode(mode: ServiceMode): Promise<void> {
    if (mode === this.mode) return;
    const { android, ...text } = CONTENT_BY_MODE[mode];
    const notification: Notification = {
      ...text,
      id: NOTIFICATION_ID,
      android: {
        ...(await prepareChannel('service')),
        ...android,
        asForegroundService: true,
        autoCancel: false,
      },
    };

    // During a call, the trigger would remove the microphone type.
    if (mode === 'call') await notifee.cancelTriggerNotification(NOTIFICATION_ID);
    else await notifee.createTriggerNotification(notification, RESTART_TRIGGER);
    await notifee.displayNotification(notification);
    this.mode = mode;
  }

  async stop(): Promise<void> {
    await notifee.cancelTriggerNotification(NOTIFICATION_ID);
    // The library starts a stopped service in order to stop it, which can throw in the background.
    if (this.mode || this.finishTask) await notifee.stopForegroundService();
    this.finishTask?.();
    this.finishTask = null;
    this.mode = null;
  }
}
