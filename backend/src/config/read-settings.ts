import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Parses settings from the environment. If any are wrong, the error's message names each one. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) =>
    String(path[0]) in given
      ? `${path.join('.')} is wrong: ${message}`
      : `${path.join('.')} is not set`,
  );
  throw new Error(lines.join('; '));
}

/** Makes the schema for a setting whose value is a JSON object that overrides some defaults. */
export function jsonSetting<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .default('{}')
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue('it is not JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}
