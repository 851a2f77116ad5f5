import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import { ApiError } from './api-error';

/** Applies only where the schema has no message of its own. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'unrecognized_keys') return `“${issue.keys[0]}” isn’t a known field.`;
  return issue.path?.length
    ? `“${issue.path.join('.')}” is missing or not valid.`
    : 'That isn’t in the expected form.';
};

/** Parses `input`, and describes the first issue in words that can be shown to the seeker. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): { isValid: true; data: Output } | { isValid: false; message: string } {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return { isValid: true, data: result.data };
  return { isValid: false, message: (result.error.issues[0] ?? result.error).message };
}

export function registerValidation(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = parseInput(schema, input);
    return result.isValid
      ? { value: result.data }
      : { error: new ApiError('invalid_request', result.message) };
  });
  // Response schemas type the handlers and feed OpenAPI. Stored records are not parsed again.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
}
