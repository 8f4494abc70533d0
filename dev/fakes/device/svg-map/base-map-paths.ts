import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import usAtlas from 'us-atlas/counties-10m.json';
import worldAtlas from 'world-atlas/countries-50m.json';
import { GREAT_LAKES } from './great-lakes';
import { toSvgPath } from './svg-path';

type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection>>;

const US_COUNTRY_CODE = '840';
const us = usAtlas as unknown as Atlas<'nation' | 'states' | 'counties'>;
const world = worldAtlas as unknown as Atlas<'land' | 'countries'>;

function getLandPath(atlas: Topology, land: GeometryCollection): string {
  return toSvgPath(feature(atlas, land.geometries[0] as MultiPolygon).geometry.coordinates.flat());
}

export const baseMapPaths = {
  worldLand: getLandPath(world, world.objects.land),
  worldBorders: toSvgPath(
    mesh(world, world.objects.countries, (first, second) =>
      [first, second].every(country => country.id !== US_COUNTRY_CODE),
    ).coordinates,
  ),
  lakes: toSvgPath(GREAT_LAKES),
  usLand: getLandPath(us, us.objects.nation),
  states: toSvgPath(mesh(us, us.objects.states).coordinates),
  counties: toSvgPath(
    mesh(us, us.objects.counties, (first, second) => first !== second).coordinates,
  ),
};
export type BaseMapPaths = typeof baseMapPaths;
