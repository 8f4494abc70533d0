export const draftsStrings = {} as const;

export const draftsErrors = {
  version_conflict: 'This draft changed while you were reviewing it.',
  invalid_status: 'This draft has already been handled.',
} as const;
