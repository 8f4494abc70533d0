import type { Severity } from '@frostcall/contract';
import type { MapStyle } from '../store/settings-slice';

export interface MapColors {
  water: string;
  land: string;
  boundary: string;
  minorBoundary: string;
  road: string;
  placeLabel: string;
  /** The outline of a storm area. Its fill is the same colour at `AREA_FILL_ALPHA`. */
  areas: Record<Severity, string>;
}

/** Hexadecimal alpha, appended to a colour: 28%. */
export const AREA_FILL_ALPHA = '47';

export const mapColors: Record<MapStyle, MapColors> = {
  icy_blue: {
    water: '#B9D7F2',
    land: '#F1F7FD',
    boundary: '#9DB7D5',
    minorBoundary: '#D9E4F2',
    road: '#FFFFFF',
    placeLabel: '#475569',
    areas: {
      Unknown: '#64748B',
      Minor: '#0284C7',
      Moderate: '#B98004',
      Severe: '#EA580C',
      Extreme: '#C026D3',
    },
  },
  dark: {
    water: '#070D1A',
    land: '#182338',
    boundary: '#3B4F72',
    minorBoundary: '#25334D',
    road: '#25334D',
    placeLabel: '#94A3B8',
    areas: {
      Unknown: '#94A3B8',
      Minor: '#38BDF8',
      Moderate: '#FACC15',
      Severe: '#FB923C',
      Extreme: '#E879F9',
    },
  },
};

export const pinColors = {
  selectionHalo: 'rgba(37, 99, 235, 0.28)',
  userHalo: 'rgba(5, 150, 105, 0.25)',
  shadow: '0 1px 3px rgba(15, 23, 42, 0.35)',
};

export const globeColors = {
  sky: ['#040814', '#0E1D4D'],
  star: '#DBEAFE',
  atmosphere: '#60A5FA',
  oceanLight: '#3B82F6',
  oceanDark: '#172A6B',
  land: '#DBEAFE',
  graticule: '#BFDBFE',
  nightSide: '#020617',
};
