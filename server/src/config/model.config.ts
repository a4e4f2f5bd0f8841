import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment';

/** The app cancels its request after 30 s, which also covers the upload and the counters. */
const MAX_TIMEOUT_MS = 25_000;

const schema = z.object({
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
    MODEL_API_KEY: z.string(),
    MODEL_NAME: z.string(),
    MODEL_TIMEOUT_MS: z.coerce
        .number()
        .int()
        .positive()
        .max(MAX_TIMEOUT_MS)
        .default(MAX_TIMEOUT_MS),
    MODEL_MAX_INPUT_BYTES: z.coerce.number().int().min(10_000).default(240_000),
    MODEL_MAX_OUTPUT_TOKENS: z.coerce.number().int().min(300).default(1_000),
});

export const modelConfig = registerAs('model', () => {
    const variables = parseEnvironment(schema);
    return {
        baseUrl: variables.MODEL_BASE_URL,
        apiKey: variables.MODEL_API_KEY,
        name: variables.MODEL_NAME,
        timeoutMs: variables.MODEL_TIMEOUT_MS,
        maxInputBytes: variables.MODEL_MAX_INPUT_BYTES,
        maxOutputTokens: variables.MODEL_MAX_OUTPUT_TOKENS,
    };
});

export type ModelConfig = ReturnType<typeof modelConfig>;
