import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment';

const schema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const databaseConfig = registerAs('database', () => ({
    url: parseEnvironment(schema).DATABASE_URL,
}));

export type DatabaseConfig = ReturnType<typeof databaseConfig>;
