const VTEC_PATTERN =
  /^\/([OTEX])\.([A-Z]{3})\.([A-Z]{4})\.([A-Z]{2})\.([A-Z])\.(\d{4})\.\d{6}T\d{4}Z-\d{6}T\d{4}Z\/$/;

export interface Vtec {
  isOperational: boolean;
  /** NEW, CON, EXT, EXA, EXB, COR, UPG, CAN or EXP. */
  action: string;
  /**
   * Office, phenomenon, significance and number. It holds no year, because a storm keeps its number
   * across New Year. Matching tells a reused number from the earlier hazard by their times.
   */
  hazardKey: string;
}

/** Parses `/class.action.office.phenomenon.significance.number.begin-end/`. Null for any other text. */
export function parseVtec(text: string): Vtec | null {
  const [, productClass, action, ...keyParts] = VTEC_PATTERN.exec(text.trim()) ?? [];
  if (!action) return null;
  return { isOperational: productClass === 'O', action, hazardKey: keyParts.join('.') };
}
