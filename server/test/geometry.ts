type Ring = [number, number][];

/** A closed ring with its south-west corner at `west`, `south`. */
export function buildSquare(west: number, south: number, sideDegrees: number): Ring {
  const [east, north] = [west + sideDegrees, south + sideDegrees];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** A closed ring about 2 degrees wide, with inlets at several scales. */
export function buildCoastline(pointCount: number): Ring {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / (pointCount - 1);
    const radius = [7, 43, 311, 2203].reduce(
      (sum, frequency) => sum + Math.sin(angle * frequency) / frequency ** 0.8,
      1,
    );
    return [-134 + radius * Math.cos(angle), 57 + radius * Math.sin(angle)];
  });
}
