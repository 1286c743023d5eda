export interface NotifierMessage {
  type: 'photoChecked' | 'votingOpened';
  trailId: string;
}

export interface Notifier {
  register(): Promise<void>;
  /** Returns the unsubscriber. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
}
