import type { Site } from '@frostcall/contract';
import { getScreenOffset, type Point, type Size } from '../../components/maps/map-geometry';
import {
  estimateLabelWidth,
  getLabelOffset,
  LABEL_HEIGHT,
  PIN_BOX_SIZE,
  PIN_DIAMETERS,
  type PinKind,
} from '../../components/maps/pin-metrics';
import type { MapRegion } from '../../device/maps';

export interface Box extends Point, Size {}

export interface PinLayout {
  /** The site whose position and name the pin has. */
  site: Site;
  /** `site` and the sites that are too close to it to have a pin of their own. */
  sites: Site[];
  /** Centred on the site, relative to the centre of the view. */
  pinBox: Box;
  /** Null when the label would overlap another label or pin. */
  labelBox: Box | null;
}

/** Pins are laid out this many views from the centre, so that a short pan reveals no gaps. */
const LAYOUT_DISTANCE_IN_VIEWS = 1;
const PIN_SPACING = PIN_BOX_SIZE - 4;

export function doBoxesOverlap(first: Box, second: Box | null): boolean {
  return (
    second !== null &&
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

export function getPinKind({ site, sites }: Pick<PinLayout, 'site' | 'sites'>): PinKind {
  if (site.isHub) return 'hub';
  return sites.length > 1 ? 'group' : 'site';
}

function findLabelBox(pin: PinLayout, pins: PinLayout[]): Box | null {
  const labelBox = {
    x: pin.pinBox.x,
    y: pin.pinBox.y + getLabelOffset(getPinKind(pin)) + LABEL_HEIGHT / 2,
    width: estimateLabelWidth(pin.site.name),
    height: LABEL_HEIGHT,
  };
  const isBlocked = pins.some(other => {
    const diameter = PIN_DIAMETERS[getPinKind(other)];
    return (
      other !== pin &&
      (doBoxesOverlap(labelBox, { ...other.pinBox, width: diameter, height: diameter }) ||
        doBoxesOverlap(labelBox, other.labelBox))
    );
  });
  return isBlocked ? null : labelBox;
}

/** Groups the sites that are close on screen and labels the pins that have room, hubs first. */
export function layOutPins(sites: Site[], region: MapRegion, viewSize: Size): PinLayout[] {
  const pins: PinLayout[] = [];
  const hubs = sites.filter(site => site.isHub);

  for (const site of [...hubs, ...sites.filter(({ isHub }) => !isHub)]) {
    const offset = getScreenOffset(site, region, viewSize.width);
    const distanceInViews = Math.max(
      Math.abs(offset.x) / viewSize.width,
      Math.abs(offset.y) / viewSize.height,
    );
    if (distanceInViews > LAYOUT_DISTANCE_IN_VIEWS) continue;

    const pinBox = { ...offset, width: PIN_SPACING, height: PIN_SPACING };
    const overlappedPin = pins.find(
      pin => doBoxesOverlap(pinBox, pin.pinBox) || doBoxesOverlap(pinBox, pin.labelBox),
    );
    if (overlappedPin) {
      overlappedPin.sites.push(site);
    } else {
      const pin: PinLayout = { site, sites: [site], pinBox, labelBox: null };
      // A hub reserves its label before any other site is placed.
      if (site.isHub) pin.labelBox = findLabelBox(pin, pins);
      pins.push(pin);
    }
  }

  for (const pin of pins) {
    if (getPinKind(pin) === 'site') pin.labelBox = findLabelBox(pin, pins);
  }
  return pins;
}
