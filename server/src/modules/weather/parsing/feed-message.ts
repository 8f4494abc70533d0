import { severitySchema } from '@frostcall/contract';
import { z } from 'zod';
import type { SourceEvent } from '../schema';

/** A parsed message, before it is stored. */
export interface FeedMessage extends Omit<SourceEvent, 'isListed'> {
  /** Earlier messages whose `hazardKey`, if one of them is stored, takes precedence. */
  referencedIds: string[];
}

/** Printable ASCII, because ids are index keys. */
export const feedIdSchema = z.string().regex(/^[!-~]{1,500}$/);

export const feedTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .refine(time => time.getTime() > 0 && time.getUTCFullYear() < 3000, 'Time is out of range');

export const feedSeveritySchema = severitySchema.catch('Unknown');
