export interface AppLifecycle {
  /** Reports each move between foreground and background. Returns the unsubscriber. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** The link that launched the app. It is reported once, although the screens can remount. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links opened while the app runs. Returns the unsubscriber. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
