import type { MapImageName } from '@glimmerlane/mobile/src/device/map/mapImageNames';
import { bulbColors, colors } from '@glimmerlane/mobile/src/theme/theme';

function drawBox(width: number, top: number, bottom: number, content: string): string {
  const viewBox = [-width / 2, top, width, bottom - top].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${bottom - top}" viewBox="${viewBox}">${content}</svg>`;
}

/** An SVG `size` points square, with its origin at the centre. */
function drawImage(size: number, content: string): string {
  return drawBox(size, -size / 2, size / 2, content);
}

function drawGlow(color: string, radius: number, opacity: number): string {
  return `<radialGradient id="glow">
      <stop offset="0" stop-color="${color}" stop-opacity="${opacity}"/>
      <stop offset="0.45" stop-color="${color}" stop-opacity="${opacity * 0.4}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle r="${radius}" fill="url(#glow)"/>`;
}

function drawStar(radius: number, color: string): string {
  const points = Array.from({ length: 10 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.48;
    const angle = (index * Math.PI) / 5;
    return [distance * Math.sin(angle), -distance * Math.cos(angle)];
  });
  return `<polygon points="${points.join(' ')}" fill="${color}" stroke="${color}" stroke-width="1.6" stroke-linejoin="round"/>`;
}

/** A bulb that points up. Its socket meets the wire 8 points below the origin. */
function drawBulb(color: string): string {
  return drawImage(
    32,
    `${drawGlow(color, 16, 0.75)}
    <radialGradient id="glass" cy="0.6" r="0.55">
      <stop offset="0" stop-color="${colors.white}"/>
      <stop offset="0.65" stop-color="${color}"/>
    </radialGradient>
    <path d="M0 5.5C6.4 5.5 5.8 -2.5 1 -8.2Q0 -9.3 -1 -8.2C-5.8 -2.5 -6.4 5.5 0 5.5Z" fill="url(#glass)"/>
    <rect x="-2.5" y="4.2" width="5" height="5" rx="1.5" fill="${colors.wire}"/>`,
  );
}

/** Drawn over a bulb as the chase passes it. */
function drawFlare(color: string): string {
  return drawImage(
    44,
    `${drawGlow(color, 22, 0.85)}
    <path d="M0 -16L1.3 -1.3L16 0L1.3 1.3L0 16L-1.3 1.3L-16 0L-1.3 -1.3Z" transform="rotate(45)" fill="${colors.white}"/>`,
  );
}

/** Round, so that the walked part differs from the way ahead in shape as well as colour. */
function drawGoldBulb(): string {
  return drawImage(
    26,
    `${drawGlow(colors.gold, 13, 0.6)}
    <circle r="3.8" fill="${colors.gold}"/>
    <circle r="1.8" fill="${colors.paper}"/>`,
  );
}

function drawCameraBadge(offset: number): string {
  return `<g transform="translate(${offset} ${-offset})">
      <circle r="9" fill="${colors.night}"/>
      <circle r="7.8" fill="${colors.sky}"/>
      <path d="M-3.6 -2.6H-2.2L-1.4 -3.9H1.4L2.2 -2.6H3.6Q4.8 -2.6 4.8 -1.4V2.4Q4.8 3.6 3.6 3.6H-3.6Q-4.8 3.6 -4.8 2.4V-1.4Q-4.8 -2.6 -3.6 -2.6Z" fill="${colors.night}"/>
      <circle cy="0.4" r="1.9" fill="${colors.sky}"/>
    </g>`;
}

const STOP_STYLES = {
  upcoming: { radius: 16, fill: colors.raised, rim: colors.text, symbol: '' },
  next: { radius: 21, fill: colors.berry, rim: colors.white, symbol: '' },
  visited: {
    radius: 16,
    fill: colors.gold,
    rim: colors.paper,
    symbol: drawStar(7.6, colors.night),
  },
};

/** A pin, so that the lit house shows below it. Its tip is `1.4 * radius` below the origin. */
function drawStop(state: keyof typeof STOP_STYLES, isPhotoPoint: boolean): string {
  const { radius, fill, rim, symbol } = STOP_STYLES[state];
  const badgeOffset = radius - 4;
  const outline = `M-0.4 0.917A1 1 0 1 1 0.4 0.917L0 1.4Z`;
  // The map hides a pin whose box touches another's, so the box is tight.
  const halfWidth = isPhotoPoint ? badgeOffset + 9 : radius + 2;
  return drawBox(
    2 * halfWidth,
    -halfWidth,
    Math.ceil(radius * 1.4),
    `<path d="${outline}" transform="scale(${radius})" stroke="${colors.night}" stroke-width="0.16" stroke-linejoin="round"/>
    <path d="${outline}" transform="scale(${radius})" fill="${rim}"/>
    <circle r="${radius - 2.2}" fill="${fill}"/>
    ${symbol}${isPhotoPoint ? drawCameraBadge(badgeOffset) : ''}`,
  );
}

function drawHeading(): string {
  return drawImage(
    104,
    `<radialGradient id="beam" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="52">
      <stop offset="0.15" stop-color="${colors.sky}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${colors.sky}" stop-opacity="0"/>
    </radialGradient>
    <path d="M-7 0L-28 -44A52 52 0 0 1 28 -44L7 0Z" fill="url(#beam)"/>
    <path d="M0 -19L7 -9H-7Z" fill="${colors.white}" stroke="${colors.white}" stroke-width="2" stroke-linejoin="round"/>`,
  );
}

/** A warning triangle with a grown-up and a child holding hands. */
function drawBusyRoadSign(): string {
  return drawImage(
    34,
    `<path d="M0 -14L15 12H-15Z" fill="${colors.paper}" stroke="${colors.berry}" stroke-width="3" stroke-linejoin="round"/>
    <g fill="${colors.night}" stroke="${colors.night}" stroke-linecap="round">
      <circle cx="-2" cy="-3" r="1.3"/><path d="M-2 1V7.5" stroke-width="3.2"/>
      <circle cx="4" cy="1.6" r="0.9"/><path d="M4 4.8V7.9" stroke-width="2.4"/>
      <path d="M-2 1L1.4 4.6H4" fill="none"/>
    </g>`,
  );
}

/** A bauble. */
function drawTrailPin(): string {
  return drawImage(
    76,
    `${drawGlow(colors.gold, 38, 0.9)}
    <circle cy="-23" r="3" fill="none" stroke="${colors.gold}" stroke-width="1.8"/>
    <rect x="-5" y="-22" width="10" height="7" rx="2" fill="${colors.gold}"/>
    <circle r="18" fill="${colors.paper}"/>
    <circle r="16" fill="${colors.berry}"/>
    <path d="M-12 -4A12.6 12.6 0 0 1 -5 -11.6" fill="none" stroke="${colors.white}" stroke-opacity="0.45" stroke-width="2" stroke-linecap="round"/>
    ${drawStar(8, colors.paper)}`,
  );
}

export const mapArt: Record<MapImageName, string> = {
  bulb_0: drawBulb(bulbColors[0]),
  bulb_1: drawBulb(bulbColors[1]),
  bulb_2: drawBulb(bulbColors[2]),
  bulb_3: drawBulb(bulbColors[3]),
  bulb_4: drawBulb(bulbColors[4]),
  bulb_gold: drawGoldBulb(),
  busy_road: drawBusyRoadSign(),
  flare_0: drawFlare(bulbColors[0]),
  flare_1: drawFlare(bulbColors[1]),
  flare_2: drawFlare(bulbColors[2]),
  flare_3: drawFlare(bulbColors[3]),
  flare_4: drawFlare(bulbColors[4]),
  heading: drawHeading(),
  stop_next: drawStop('next', false),
  stop_next_photo: drawStop('next', true),
  stop_upcoming: drawStop('upcoming', false),
  stop_upcoming_photo: drawStop('upcoming', true),
  stop_visited: drawStop('visited', false),
  stop_visited_photo: drawStop('visited', true),
  trail_pin: drawTrailPin(),
};
