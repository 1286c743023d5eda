const MAX_FONT_SIZE = 44;
const MIN_SINGLE_LINE_FONT_SIZE = 28;
const MAX_TWO_LINE_FONT_SIZE = 28;

interface CaptionLayout {
  lines: string[];
  fontSize: number;
}

/** An upper estimate in ems. SVG text can be neither wrapped nor measured before it is drawn. */
function estimateWidth(text: string): number {
  const narrowCount = text.match(/[a-ln-vx-z0-9 .,'’-]/g)?.length ?? 0;
  return narrowCount * 0.6 + ([...text].length - narrowCount) * 1.05;
}

/** Splits at the space nearest the middle, or at the middle if the central half has no space. */
function splitInTwo(text: string): string[] {
  const characters = [...text];
  const middle = Math.floor(characters.length / 2);
  const [splitIndex = middle] = characters
    .flatMap((character, index) => (character === ' ' ? [index] : []))
    .filter(index => Math.abs(index - middle) <= middle / 2)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  return [characters.slice(0, splitIndex), characters.slice(splitIndex)].map(line =>
    line.join('').trim(),
  );
}

/** Fits `text` into `width` on one or two lines. */
export function layOutCaption(text: string, width: number): CaptionLayout {
  const singleLineSize = width / estimateWidth(text);
  if (singleLineSize >= MIN_SINGLE_LINE_FONT_SIZE) {
    return { lines: [text], fontSize: Math.min(MAX_FONT_SIZE, singleLineSize) };
  }
  const lines = splitInTwo(text);
  return {
    lines,
    fontSize: Math.min(MAX_TWO_LINE_FONT_SIZE, width / Math.max(...lines.map(estimateWidth))),
  };
}
