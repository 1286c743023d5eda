const MAX_SENTENCE_LENGTH = 240;
const SENTENCE_CHUNK_PATTERN = new RegExp(
  `\\S.{0,${MAX_SENTENCE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_SENTENCE_LENGTH}}`,
  'g',
);

const PRICE_PATTERN = /([£$])(\d+(?:,\d{3})*)(?:\.(\d\d)\b)?/g;

const ABBREVIATIONS: Record<string, string> = {
  Ave: 'Avenue',
  Blvd: 'Boulevard',
  Cl: 'Close',
  Cres: 'Crescent',
  Ct: 'Court',
  Dr: 'Drive',
  Gdns: 'Gardens',
  Ln: 'Lane',
  Pl: 'Place',
  Rd: 'Road',
  Sq: 'Square',
  St: 'Street',
  Xmas: 'Christmas',
};
const ABBREVIATION_PATTERN = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g');

function spellRoadNumber(roadNumber: string): string {
  // A lone "A" would be read as the article.
  return [...roadNumber].join(' ').replace(/^A/, 'Ay');
}

function normalizePunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/…/g, '.')
    .replace(/\s[-–]\s|—/g, ', ')
    .replace(/(?<=[\p{L}\p{N}])[ \r]*\n\s*\n/gu, '. ')
    .replace(/\bho(?:[\s-]+ho\b)+/gi, match => match.split(/[\s-]+/).join(', '));
}

function spellPrice(symbol: string, units: string, hundredths = '00'): string {
  const currency = symbol === '£' ? 'pound' : 'dollar';
  return `${units} ${currency}${units === '1' ? '' : 's'} ${hundredths === '00' ? '' : hundredths}`;
}

function expandNumbers(text: string): string {
  return text
    .replace(PRICE_PATTERN, (_, symbol, units, hundredths) => spellPrice(symbol, units, hundredths))
    .replace(/(?:\bNo\.?\s?|#)(?=\d)/g, 'number ')
    .replace(/(\d)\s?km\b/g, '$1 kilometers')
    .replace(/(\d)\s?m\b/g, '$1 meters')
    .replace(/metre(s?)\b/g, 'meter$1')
    .replace(/\b[ABM]\d{1,4}\b/g, spellRoadNumber);
}

/** "St" and "Dr" are titles before a name, unless they end a street name and its sentence. */
function expandAbbreviations(text: string): string {
  return text
    .replace(/&/g, ' and ')
    .replace(/\b(Mrs?|Ms)\./g, '$1')
    .replace(/(?<!\p{Lu}\p{L}+ )\b(St|Dr)\.(?= \p{Lu})/gu, '$1')
    .replace(/\b(St|Dr)\.(?= \p{Lu}\p{L}{2,}'s)/gu, '$1')
    .replace(/\bSt(?= \p{Lu})/gu, 'Saint')
    .replace(/\bDr(?= \p{Lu})/gu, 'Doctor')
    .replace(ABBREVIATION_PATTERN, abbreviation => ABBREVIATIONS[abbreviation]);
}

/** Rewrites `text` as the words to say. Emoji and markup characters are dropped. */
export function normalizeText(text: string): string {
  return expandAbbreviations(expandNumbers(normalizePunctuation(text)))
    .replace(/[^\p{L}\p{Mn}\p{Mc}\p{N}.,!?;:'%-]|\p{Variation_Selector}/gu, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[.,!?;:])/g, '')
    .trim();
}

/** Splits normalised text into units of synthesis, leaving out those with no letter or digit. */
export function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[.!?]'?)(?<!\b\p{Lu}\.) (?!\p{Ll})/u)
    .flatMap(sentence => sentence.match(SENTENCE_CHUNK_PATTERN) ?? [])
    .filter(sentence => /[\p{L}\p{N}]/u.test(sentence));
}
