import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return t('common.validation.chooseOne');
  }
  if (issue.input === '' || issue.input === undefined) return t('common.validation.required');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('common.validation.tooShort', { count: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.validation.tooLong', { count: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('common.validation.email');
  }
  return t('common.validation.invalid');
}

/** `useForm` that validates with a contract schema and reports in the user's words. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, 'resolver'>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, { error: getIssueMessage }),
  });
}
