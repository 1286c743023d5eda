export interface Expression {
  eyes?: 'open' | 'closed' | 'smiling';
  isMouthOpen?: boolean;
  areHandsRaised?: boolean;
}
