import { buildNwsFeature, type NwsFeatureValues } from '@frostcall/dev/fakes/weather/nws-features';
import { parseNwsFeature } from '../../src/modules/weather/parsing/nws-feature';
import type { SourceEvent } from '../../src/modules/weather/schema';

/** Parses an NWS feature into a source event, without storing it. */
export function buildSourceEvent(values: NwsFeatureValues = {}): SourceEvent {
  return { ...parseNwsFeature(buildNwsFeature(values), new Date())!, isListed: true };
}
