import * as z from 'zod';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns the non-empty variables among `names`, or undefined if there are none. */
export function pickVariables(environment: Environment, names: string[]): Environment | undefined {
  const setNames = names.filter((name) => environment[name]);
  if (setNames.length === 0) return undefined;
  return Object.fromEntries(setNames.map((name) => [name, environment[name]]));
}

/** Throws a SettingsError that names every missing or invalid variable and quotes no value. */
export function parseSettings<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path, message }) => `  ${String(path.at(-1))}: ${message}`,
  );
  throw new SettingsError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
