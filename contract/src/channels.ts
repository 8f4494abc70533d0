import { z } from 'zod';
import type { RouteTable } from './route';

export const channelTypeSchema = z.enum(['slack', 'teams', 'email']);
export type ChannelType = z.infer<typeof channelTypeSchema>;

/** The ways in which an alert can be delivered. */
export const deliveryTypeSchema = z.enum(['push', ...channelTypeSchema.options]);
export type DeliveryType = z.infer<typeof deliveryTypeSchema>;

export const channelErrorStatuses = {} as const;

export const channelRoutes = {} satisfies RouteTable;
