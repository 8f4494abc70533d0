import type { Size } from './map-geometry';

export type PinKind = 'hub' | 'site' | 'group' | 'user';

export const PIN_DIAMETERS: Record<PinKind, number> = { hub: 36, group: 34, site: 18, user: 18 };
/** The square around every pin: its touch target, with room for the halo and the count. */
export const PIN_BOX_SIZE = 48;
export const LABEL_HEIGHT = 24;
export const LABEL_PADDING = 9;
const LABEL_GAP = 3;
const LABEL_SHADOW_SIZE = 4;
const MAX_LABEL_WIDTH = 156;

/** An upper estimate for Inter SemiBold at 12 points. Longer text is truncated. */
export function estimateLabelWidth(text: string): number {
  const wideCharacterCount = text.replace(/[a-ln-vx-z .,'-]/g, '').length;
  const textWidth = Math.ceil(text.length * 7.2 + wideCharacterCount * 3);
  return Math.min(textWidth + 2 * LABEL_PADDING, MAX_LABEL_WIDTH);
}

/** The distance from the pin's centre to the top of its label. */
export function getLabelOffset(kind: PinKind): number {
  return PIN_DIAMETERS[kind] / 2 + LABEL_GAP;
}

/** A native marker is drawn to a bitmap, which needs a size that is known before layout. */
export function getMarkerSize(kind: PinKind, label: string | null): Size {
  if (label === null) return { width: PIN_BOX_SIZE, height: PIN_BOX_SIZE };
  return {
    width: Math.max(PIN_BOX_SIZE, estimateLabelWidth(label) + 2 * LABEL_SHADOW_SIZE),
    height: PIN_BOX_SIZE / 2 + getLabelOffset(kind) + LABEL_HEIGHT + LABEL_SHADOW_SIZE,
  };
}
