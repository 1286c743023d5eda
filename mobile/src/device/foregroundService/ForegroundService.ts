export interface ServiceNotification {
  title: string;
  text: string;
}

/** Keeps location and sound running in the background. Calls take effect in call order. */
export interface ForegroundService {
  /** Asks to show the notification. The service runs whatever the answer is. */
  requestPermission(): Promise<void>;
  start(notification: ServiceNotification): Promise<void>;
  stop(): Promise<void>;
}
