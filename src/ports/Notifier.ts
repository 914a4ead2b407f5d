import type { PermissionStatus } from '../domain/access';

export interface LocalNotification {
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clearNotifications(): Promise<void>;
}
