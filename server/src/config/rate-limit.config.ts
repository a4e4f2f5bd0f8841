import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment';

const schema = z.object({
    ADDRESS_HASH_SECRET: z.string().min(32),
    CLIENT_DAILY_LIMIT: z.coerce.number().int().positive().default(20),
    TOTAL_DAILY_LIMIT: z.coerce.number().int().positive().default(500),
});

export const rateLimitConfig = registerAs('rateLimit', () => {
    const variables = parseEnvironment(schema);
    return {
        addressHashSecret: variables.ADDRESS_HASH_SECRET,
        clientDailyLimit: variables.CLIENT_DAILY_LIMIT,
        totalDailyLimit: variables.TOTAL_DAILY_LIMIT,
    };
});

export type RateLimitConfig = ReturnType<typeof rateLimitConfig>;
