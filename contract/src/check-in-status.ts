import { z } from 'zod';

export const checkInResponseSchema = z.enum(['got_it', 'safe', 'need_help']);
export type CheckInResponse = z.infer<typeof checkInResponseSchema>;

export const helpRequestStatusSchema = z.enum(['open', 'acknowledged', 'resolved']);
export type HelpRequestStatus = z.infer<typeof helpRequestStatusSchema>;
