/** The images that layers may name. Each is a PNG in `assets/map`, at three pixel ratios. */
export const MAP_IMAGE_NAMES = [
  'bulb_0',
  'bulb_1',
  'bulb_2',
  'bulb_3',
  'bulb_4',
  'bulb_gold',
  'busy_road',
  'flare_0',
  'flare_1',
  'flare_2',
  'flare_3',
  'flare_4',
  'heading',
  'stop_next',
  'stop_next_photo',
  'stop_upcoming',
  'stop_upcoming_photo',
  'stop_visited',
  'stop_visited_photo',
  'trail_pin',
] as const;

export type MapImageName = (typeof MAP_IMAGE_NAMES)[number];
