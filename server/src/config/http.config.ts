import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment';

const schema = z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8300),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export const httpConfig = registerAs('http', () => {
    const variables = parseEnvironment(schema);
    return {
        host: variables.HOST,
        port: variables.PORT,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    };
});

export type HttpConfig = ReturnType<typeof httpConfig>;
