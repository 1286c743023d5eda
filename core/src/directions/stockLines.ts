import { STOCK_LINE_KEYS } from '../model/guide';
import type { Guide, StockLineKey, TurnDirection } from '../model/guide';
import { PHRASEBOOKS } from './phrasebooks/phrasebooks';
import { fillWording } from './phrasePicker';

interface StockLineText {
  guide: Guide;
  key: StockLineKey;
  text: string;
}

const DETOUR_CLAUSES: Record<TurnDirection, string> = {
  straight: 'carry straight on',
  slightLeft: 'bear left',
  left: 'turn left',
  sharpLeft: 'turn sharp left',
  slightRight: 'bear right',
  right: 'turn right',
  sharpRight: 'turn sharp right',
  uTurn: 'turn round',
};

function isTurnDirection(key: StockLineKey): key is TurnDirection {
  return key in DETOUR_CLAUSES;
}

export function getStockWordings(guide: Guide, key: StockLineKey): string[] {
  const { topics, stockLines } = PHRASEBOOKS[guide];
  if (key === 'busyRoad') return topics.busyAlongside;
  if (!isTurnDirection(key)) return stockLines[key];
  return topics.stockTurn.map(wording => fillWording(wording, DETOUR_CLAUSES[key]));
}

/** Every wording of every line that does not depend on the route. */
export function listStockLines(guide: Guide): StockLineText[] {
  return STOCK_LINE_KEYS.flatMap(key =>
    getStockWordings(guide, key).map(text => ({ guide, key, text })),
  );
}
