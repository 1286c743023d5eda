import type { StockLineKey, TurnDirection } from '../../model/guide';

/** At least four wordings. `{}` stands for the clause that carries the direction or the stop. */
export type Wordings = [string, string, string, string, ...string[]];

export type Topic =
  | 'depart'
  | 'turn'
  | 'footpath'
  | 'steps'
  | 'cross'
  | 'nearTraffic'
  /** A stock turn can be played at any kerb, so its wordings are plain. */
  | 'stockTurn'
  | 'turnRound'
  | 'confirmation'
  | 'stop'
  | 'photoStop'
  | 'busyAlongside'
  | 'busyCrossing'
  | 'finish'
  | 'finishWithWord';

export interface Phrasebook {
  /** A topic with `{}` needs two wordings that add at most two words, for the longest clauses. */
  topics: Record<Topic, Wordings>;
  stockLines: Record<Exclude<StockLineKey, TurnDirection | 'busyRoad'>, Wordings>;
}
