import type { Severity } from '@frostcall/contract';

export type ToneName = 'neutral' | 'primary' | 'success' | 'danger' | 'warning' | Severity;

/** Text and the tint behind it. */
export interface Tone {
  text: string;
  tint: string;
}

const sharedColors = {
  primaryFill: '#2563EB',
  dangerFill: '#DC2626',
  successFill: '#047857',
  onFill: '#FFFFFF',
  headerStart: '#1E3A8A',
  headerEnd: '#0F1F4D',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BFDBFE',
  headerOverlay: 'rgba(255, 255, 255, 0.12)',
  backdrop: '#020617',
};

const lightColors = {
  ...sharedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  muted: '#F1F5F9',
  text: '#0F172A',
  secondary: '#475569',
  caption: '#5F6F86',
  border: '#E2E8F0',
  inputBorder: '#94A3B8',
  track: '#CBD5E1',
  primary: '#1D4ED8',
  success: '#047857',
  danger: '#B91C1C',
};
export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<ToneName, Tone>;
  cardShadow: string;
  floatingShadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { text: '#475569', tint: '#F1F5F9' },
    primary: { text: '#1D4ED8', tint: '#DBEAFE' },
    success: { text: '#047857', tint: '#D1FAE5' },
    danger: { text: '#B91C1C', tint: '#FEE2E2' },
    warning: { text: '#854D0E', tint: '#FEF3C7' },
    Unknown: { text: '#475569', tint: '#E2E8F0' },
    Minor: { text: '#0369A1', tint: '#E0F2FE' },
    Moderate: { text: '#854D0E', tint: '#FEF3C7' },
    Severe: { text: '#C2410C', tint: '#FFEDD5' },
    Extreme: { text: '#A21CAF', tint: '#FAE8FF' },
  },
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floatingShadow: '0 4px 14px rgba(15, 23, 42, 0.16)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0B1220',
    surface: '#162033',
    muted: '#1E293B',
    text: '#F8FAFC',
    secondary: '#CBD5E1',
    caption: '#94A3B8',
    border: '#2A3850',
    inputBorder: '#64748B',
    track: '#475569',
    primary: '#93C5FD',
    success: '#6EE7B7',
    danger: '#FCA5A5',
  },
  tones: {
    neutral: { text: '#CBD5E1', tint: '#1E293B' },
    primary: { text: '#93C5FD', tint: '#172B55' },
    success: { text: '#6EE7B7', tint: '#0B3B2E' },
    danger: { text: '#FCA5A5', tint: '#45161A' },
    warning: { text: '#FCD34D', tint: '#3F2E0A' },
    Unknown: { text: '#CBD5E1', tint: '#2A3850' },
    Minor: { text: '#7DD3FC', tint: '#0C3049' },
    Moderate: { text: '#FCD34D', tint: '#3F2E0A' },
    Severe: { text: '#FDBA74', tint: '#47220D' },
    Extreme: { text: '#F0ABFC', tint: '#43134A' },
  },
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0 4px 14px rgba(0, 0, 0, 0.5)',
};
