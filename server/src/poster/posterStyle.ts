/** Lengths on the poster are in PDF points. The page is A4. */
export const PAGE = { width: 595.28, height: 841.89 } as const;

/** The printed area; home printers cannot reach the paper's edge. */
export const PANEL = { left: 24, top: 24, width: PAGE.width - 48, height: PAGE.height - 48 };

/** Where the night sky meets the snow. */
export const HORIZON_Y = 424;

export const COLORS = {
  night: '#0B1530',
  dusk: '#27408B',
  house: '#16234A',
  tree: '#12503F',
  snow: '#FFFFFF',
  snowShadow: '#DCE6F8',
  cream: '#F7F3E8',
  slate: '#46557F',
  gold: '#FFC94D',
  berry: '#D7263D',
} as const;

export const BULB_COLORS = ['#FF5A5F', '#FFC94D', '#3DDC97', '#5AB8FF', '#E98BFF'];
