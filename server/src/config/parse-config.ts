import type { z } from 'zod';

export class ConfigError extends Error {}

/** Throws one ConfigError that names every missing or invalid variable, and none of the values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  variables: NodeJS.ProcessEnv,
): Config {
  const definedVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== undefined && value !== ''),
  );

  const result = schema.safeParse(definedVariables);
  if (result.success) {
    return result.data;
  }

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);

    return name in definedVariables ? `  ${name}: ${issue.message}` : `  ${name} is missing`;
  });

  throw new ConfigError(['Invalid environment variables (see .env.example):', ...lines].join('\n'));
}
