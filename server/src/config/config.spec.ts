import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'dotenv';
import { databaseConfig } from './database.config';
import { httpConfig } from './http.config';
import { modelConfig } from './model.config';
import { rateLimitConfig } from './rate-limit.config';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://user:password@127.0.0.1/relay',
    ADDRESS_HASH_SECRET: 'x'.repeat(32),
    MODEL_BASE_URL: 'http://127.0.0.1:8000/v1',
    MODEL_API_KEY: 'key',
    MODEL_NAME: 'model',
};

function loadConfig(variables: Record<string, string>): object {
    jest.replaceProperty(process, 'env', { ...REQUIRED_VARIABLES, ...variables });
    return { ...httpConfig(), ...databaseConfig(), ...rateLimitConfig(), ...modelConfig() };
}

describe('the configuration', () => {
    it('limits requests and trusts no proxy by default', () => {
        expect(loadConfig({})).toMatchObject({
            clientDailyLimit: 20,
            totalDailyLimit: 500,
            trustedProxyCount: 0,
        });
    });

    it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', name => {
        expect(() => loadConfig({ [name]: '' })).toThrow(`${name}: Required`);
    });

    it.each([
        ['PORT', 'eighty'],
        ['DATABASE_URL', 'mysql://127.0.0.1/relay'],
        ['ADDRESS_HASH_SECRET', 'short'],
        ['CLIENT_DAILY_LIMIT', '0'],
        ['TRUSTED_PROXY_COUNT', 'true'],
        ['MODEL_BASE_URL', 'localhost:8000'],
        ['MODEL_TIMEOUT_MS', '30000'],
    ])('names %s when it is %j', (name, value) => {
        expect(() => loadConfig({ [name]: value })).toThrow(`Invalid configuration. ${name}: `);
    });

    it('has the defaults that .env.example lists', () => {
        const example = parse(readFileSync(path.join(__dirname, '../../.env.example')));

        expect(loadConfig({ ...example, ...REQUIRED_VARIABLES })).toEqual(loadConfig({}));
    });
});
