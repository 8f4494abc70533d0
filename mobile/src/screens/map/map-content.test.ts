import type { MapArea } from '@frostcall/contract';
import { listHighlightedAreaIds } from './map-content';

function buildArea(id: string, sourceEventId: string): MapArea {
  return {
    id,
    sourceEventIds: [sourceEventId],
    geometry: { type: 'MultiPolygon', coordinates: [] },
  };
}

const areas = [
  buildArea('NYZ010', 'blizzard'),
  buildArea('NYZ011', 'blizzard'),
  buildArea('PAZ001', 'advisory'),
];

test('a pressed zone highlights every zone of its alert', () => {
  expect(listHighlightedAreaIds({ type: 'areas', ids: ['NYZ010'] }, areas)).toEqual([
    'NYZ010',
    'NYZ011',
  ]);
});

test('no zone is highlighted without a selection', () => {
  expect(listHighlightedAreaIds(null, areas)).toEqual([]);
});
