import type * as z from 'zod/v3';
import { AppError, INPUT_ISSUES } from './errors';

/**
 * Returns `input` as normalised by `schema`.
 * @throws AppError with reason `invalid-input`, describing the first issue.
 */
export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [zodIssue] = result.error.issues;
  const issue = INPUT_ISSUES.find((name) => name === zodIssue?.message);
  const maxLength: number | undefined =
    zodIssue?.code === 'custom' ? zodIssue.params?.maxLength : undefined;
  throw new AppError(
    {
      reason: 'invalid-input',
      ...(issue && { issue }),
      ...(maxLength && { maxLength }),
    },
    `Invalid input at "${zodIssue?.path.join('.')}": ${zodIssue?.message}`,
  );
}
