import {
  channelTypeSchema,
  findTargetProblem,
  LIMITS,
  type ChannelType,
} from '@frostcall/contract';
import { t } from 'i18next';
import { z } from 'zod';

export interface ChannelFormValues {
  type: ChannelType;
  target: string;
}

/** With `hasSavedUrl`, an empty target is valid and means that the saved URL stays. */
export function createChannelFormSchema(
  hasSavedUrl: boolean,
): z.ZodType<ChannelFormValues, ChannelFormValues> {
  return z
    .object({ type: channelTypeSchema, target: z.string().trim() })
    .superRefine(({ type, target }, context) => {
      const problem = hasSavedUrl && !target ? undefined : findTargetProblem(type, target);
      if (!problem) return;
      const message = t(`channels.form.problem.${problem.code}`, {
        address: 'address' in problem ? problem.address : '',
        maxCount: LIMITS.emailChannelAddressCount,
      });
      context.addIssue({ code: 'custom', path: ['target'], message });
    });
}
