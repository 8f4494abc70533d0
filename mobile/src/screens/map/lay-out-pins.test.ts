import { buildSite } from '@frostcall/dev/api-stub/builders';
import { buildScatteredSites } from '@frostcall/dev/api-stub/map-builders';
import { fitRegion } from '../../components/maps/map-geometry';
import { doBoxesOverlap, layOutPins, type Box } from './lay-out-pins';

const size = { width: 390, height: 750 };
const sites = buildScatteredSites(200);
const allSitesRegion = fitRegion(sites, size, 1);

function countOverlaps(boxes: Box[]) {
  return boxes.filter((box, index) =>
    boxes.slice(index + 1).some(other => doBoxesOverlap(box, other)),
  ).length;
}

test.each([1, 2, 4, 8])('no labels or pins of 200 sites overlap at zoom factor %d', zoomFactor => {
  const region = { ...allSitesRegion, lonDelta: allSitesRegion.lonDelta / zoomFactor };

  const pins = layOutPins(sites, region, size);

  const labelBoxes = pins.flatMap(pin => pin.labelBox ?? []);
  expect(labelBoxes.length).toBeGreaterThan(1);
  expect(countOverlaps(labelBoxes)).toBe(0);
  expect(countOverlaps(pins.map(pin => pin.pinBox))).toBe(0);
});

test('each of 200 sites belongs to exactly one pin', () => {
  const pins = layOutPins(sites, allSitesRegion, size);

  expect(pins.flatMap(pin => pin.sites.map(site => site.id)).sort()).toEqual(
    sites.map(site => site.id).sort(),
  );
});

test('a hub keeps its pin and label when a site is next to it', () => {
  const neighbours = [buildSite({ name: 'Annex', isHub: false }), buildSite({ name: 'Hub' })];

  const pins = layOutPins(neighbours, fitRegion(neighbours, size, 1), size);

  expect(pins).toMatchObject([{ site: { name: 'Hub' }, labelBox: expect.any(Object) }]);
});

test('a site far outside the view has no pin', () => {
  const [nearSite, farSite] = [buildSite(), buildSite({ lon: -120 })];

  const pins = layOutPins([nearSite, farSite], fitRegion([nearSite], size, 1), size);

  expect(pins.map(pin => pin.sites)).toEqual([[nearSite]]);
});
