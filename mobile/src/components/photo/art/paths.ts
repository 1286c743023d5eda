import svgpath from 'svgpath';

/** Where a shape drawn around the origin goes. `rotation` is in degrees clockwise. */
export interface Placement {
  x: number;
  y: number;
  rotation?: number;
  scale?: number;
}

export function createPlacement(x: number, y: number, scale = 1, rotation = 0): Placement {
  return { x, y, scale, rotation };
}

export function createSequence<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Each of `children` as positioned relative to each of `parents`. */
export function nestPlacements(parents: Placement[], children: Placement[]): Placement[] {
  return parents.flatMap(({ x, y, rotation = 0, scale = 1 }) => {
    const cosine = Math.cos((rotation * Math.PI) / 180) * scale;
    const sine = Math.sin((rotation * Math.PI) / 180) * scale;
    return children.map(child => ({
      x: x + child.x * cosine - child.y * sine,
      y: y + child.x * sine + child.y * cosine,
      rotation: rotation + (child.rotation ?? 0),
      scale: scale * (child.scale ?? 1),
    }));
  });
}

/** `count` copies of `child`, rotated evenly around `centre`. */
export function placeAround(
  centre: Placement,
  count: number,
  child: Placement = { x: 0, y: 0 },
): Placement[] {
  const rotations = createSequence(count, index => ({
    ...centre,
    rotation: (centre.rotation ?? 0) + (index * 360) / count,
  }));
  return nestPlacements(rotations, [child]);
}

/** One path that holds a copy of `path` at each placement. */
export function repeatPath(path: string, placements: Placement[]): string {
  return placements
    .map(({ x, y, rotation = 0, scale = 1 }) =>
      svgpath(path).abs().scale(scale).rotate(rotation).translate(x, y).round(2).toString(),
    )
    .join('');
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${x} ${y - radius}${arc} ${x + radius} ${y}${arc} ${x} ${y + radius}${arc} ${x - radius} ${y}Z`;
}

/** `centres` is a list of points in the syntax of an SVG polygon, such as "0,0 10,5". */
export function createDotsPath(centres: string, radius: number): string {
  return centres
    .split(' ')
    .map(centre => centre.split(',').map(Number))
    .map(([x, y]) => createCirclePath(x, y, radius))
    .join('');
}

export function createStarPath(x: number, y: number, radius: number, innerRatio = 0.5): string {
  const vertices = createSequence(10, index => {
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    const angle = (index * Math.PI) / 5;
    return `${(x + distance * Math.sin(angle)).toFixed(2)} ${(y - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
