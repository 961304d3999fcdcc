import type { SoundId } from '../../domain/reminders/sounds';
import type { PermissionStatus } from '../PermissionStatus';

/** What a tap opens. */
export interface NotificationTarget {
  screen: 'event' | 'capsule';
  eventId: string;
}

export interface NotificationRequest {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** Null is the system's sound. */
  soundId: SoundId | null;
  /** Null opens the app only. */
  target: NotificationTarget | null;
  /** Differs between two requests with one id if the later must replace the earlier. */
  fingerprint: string;
}

export interface ScheduledNotification extends Pick<
  NotificationRequest,
  'id' | 'fireAtMs' | 'fingerprint'
> {
  /** False if the system may have dropped its alarm, so that it must be scheduled again. */
  isAlarmConfirmed: boolean;
}

/** On Android a sound belongs to a channel, whose name the system settings show. */
interface NotificationChannel {
  soundId: SoundId | null;
  name: string;
}

/** Local notifications. They need no connection. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** False if Android may deliver notifications up to an hour late. */
  canScheduleExactAlarms(): boolean;
  /** Opens Android's "Alarms & reminders" page, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  /** Creates or renames the channel. */
  setChannel(channel: NotificationChannel): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the notifications that `schedule` delivered from the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including one made before subscribing, as at a cold start. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
