import type { z } from 'zod';

/** Each field's first problem, by its path. Empty when the form accepts the input. */
export function problemsOf(form: z.ZodType, input: unknown) {
  const issues = form.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ message, path }) => [path.join('.'), message]).reverse());
}
