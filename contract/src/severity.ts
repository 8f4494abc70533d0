import { z } from 'zod';

/** In ascending order. */
export const ratedSeveritySchema = z.enum(['Minor', 'Moderate', 'Severe', 'Extreme']);
export type RatedSeverity = z.infer<typeof ratedSeveritySchema>;

export const severitySchema = z.enum(['Unknown', ...ratedSeveritySchema.options]);
export type Severity = z.infer<typeof severitySchema>;

/** 0 for `Unknown`, then 1 for `Minor` up to 4 for `Extreme`. */
export function getSeverityRank(severity: Severity): number {
  return severitySchema.options.indexOf(severity);
}

export function meetsMinSeverity(severity: Severity, minSeverity: RatedSeverity): boolean {
  return severity === 'Unknown' || getSeverityRank(severity) >= getSeverityRank(minSeverity);
}
