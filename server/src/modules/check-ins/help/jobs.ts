import { idSchema } from '@frostcall/contract';
import { z } from 'zod';
import type { Job } from '../../../infrastructure/jobs/job';

const helpNotificationSchema = z.object({
  helpRequestId: idSchema,
  /** The request's `tapCount` when the series of notifications started. */
  tapCount: z.int(),
  /** 0 for the first notification of a series. */
  repeatIndex: z.int(),
});
export type HelpNotification = z.infer<typeof helpNotificationSchema>;

const helpUpdateSchema = z.object({
  helpRequestId: idSchema,
  update: z.enum(['acknowledged', 'member_safe']),
});
export type HelpUpdate = z.infer<typeof helpUpdateSchema>;

const helpEmailSchema = z.object({
  helpRequestId: idSchema,
  leadUserId: idSchema,
  topic: z.enum(['requested', 'repeated', 'member_safe']),
  notificationId: z.string(),
});
export type HelpEmail = z.infer<typeof helpEmailSchema>;

/** Ids only: the help request and its member no longer exist when the job runs. */
const helpClosureSchema = z.object({
  helpRequestId: idSchema,
  alertId: idSchema,
  userId: idSchema,
});
export type HelpClosure = z.infer<typeof helpClosureSchema>;

const helpClosureEmailSchema = helpClosureSchema.extend({ leadUserId: idSchema });
export type HelpClosureEmail = z.infer<typeof helpClosureEmailSchema>;

/** Ahead of every other job in the same worker pool. */
const HELP_PRIORITY = -50;

export const notifyHelpRequestJob: Job<HelpNotification> = {
  name: 'notify-help-request',
  payloadSchema: helpNotificationSchema,
  workerPool: 'urgent',
  priority: HELP_PRIORITY,
};

export const notifyHelpUpdateJob: Job<HelpUpdate> = {
  name: 'notify-help-update',
  payloadSchema: helpUpdateSchema,
  workerPool: 'urgent',
  priority: HELP_PRIORITY,
};

/** Runs outside the urgent pool, so that a slow mail server delays no push and no alert. */
export const sendHelpEmailJob: Job<HelpEmail> = {
  name: 'send-help-email',
  payloadSchema: helpEmailSchema,
  workerPool: 'channel',
  priority: HELP_PRIORITY,
  maxAttempts: 9,
};

export const notifyHelpClosureJob: Job<HelpClosure> = {
  ...notifyHelpUpdateJob,
  name: 'notify-help-closure',
  payloadSchema: helpClosureSchema,
};

export const sendHelpClosureEmailJob: Job<HelpClosureEmail> = {
  ...sendHelpEmailJob,
  name: 'send-help-closure-email',
  payloadSchema: helpClosureEmailSchema,
};
