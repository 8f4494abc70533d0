import { z } from 'zod';

export const roleSchema = z.enum(['employee', 'lead']);
export type Role = z.infer<typeof roleSchema>;
