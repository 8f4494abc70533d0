import { projectCoordinate } from '@frostcall/mobile/src/components/maps/map-geometry';

/** An SVG path through each line of `[lon, lat]` positions, in Web Mercator degrees. */
export function toSvgPath(lines: number[][][]): string {
  return lines
    .map(line => {
      let previousLon = line[0]?.[0] ?? 0;
      const points = line.map(([lon = 0, lat = 0]) => {
        // A line that crosses the antimeridian continues past it instead of spanning the world.
        previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
        const { x, y } = projectCoordinate({ lat, lon: previousLon });
        return `${x.toFixed(4)} ${y.toFixed(4)}`;
      });
      return `M${points.join('L')}`;
    })
    .join('');
}
