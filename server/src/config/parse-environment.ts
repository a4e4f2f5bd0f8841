import type { z } from 'zod';

/** Treats an empty variable as unset. The error names each invalid variable, but not its value. */
export function parseEnvironment<Schema extends z.ZodObject>(
    schema: Schema,
    environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
    const variables = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value);
    const result = schema.safeParse(Object.fromEntries(variables), {
        error: issue => (issue.input === undefined ? 'Required' : undefined),
    });
    if (!result.success) {
        const causes = result.error.issues.map(
            ({ path, message }) => `${path.join('.')}: ${message}`,
        );
        throw new Error(`Invalid configuration. ${causes.join('; ')}`);
    }
    return result.data;
}
