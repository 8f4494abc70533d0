export const illustrationColors = {
  light: {
    sky: '#E6F0FE',
    sun: '#FDE68A',
    building: '#1E3A8A',
    window: '#93C5FD',
    tree: '#60A5FA',
    snow: '#FFFFFF',
    ground: '#BFDBFE',
  },
  dark: {
    sky: '#172B55',
    sun: '#FDE68A',
    building: '#2563EB',
    window: '#DBEAFE',
    tree: '#60A5FA',
    snow: '#F8FAFC',
    ground: '#3B4F72',
  },
};
