import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import request from 'supertest';
import { AppModule } from '../../src/app.module';
import { modelConfig } from '../../src/config/model.config';
import { OpenAiModule } from '../../src/openai/openai.module';
import { PlaylistGenerator } from '../../src/playlist-generator/playlist-generator';
import { APP_OPTIONS, startApp } from '../../src/start-app';
import { FakePlaylistGenerator } from '../fakes/fake-playlist-generator';
import { createPlaylistRequest } from './create-playlist-request';
import { createTestDatabase, type TestDatabase } from './create-test-database';

/** An empty value selects the default, also where a local .env file sets the variable. */
const TEST_VARIABLES = {
    HOST: '127.0.0.1',
    PORT: '0',
    ADDRESS_HASH_SECRET: 'test-address-hash-secret-00000000',
    TRUSTED_PROXY_COUNT: '',
    CLIENT_DAILY_LIMIT: '',
    TOTAL_DAILY_LIMIT: '',
    MODEL_BASE_URL: '',
    MODEL_API_KEY: 'test-key',
    MODEL_NAME: 'test-model',
    MODEL_TIMEOUT_MS: '',
    MODEL_MAX_INPUT_BYTES: '',
    MODEL_MAX_OUTPUT_TOKENS: '',
};

export interface TestRelay {
    app: NestExpressApplication;
    url: string;
    generator: FakePlaylistGenerator;
    postDj(body?: object | string): request.Test;
}

interface RelayTestContext {
    /** Uses the fixed-list fake unless `variables` has a MODEL_BASE_URL. */
    startRelay: (variables?: Record<string, string>) => Promise<TestRelay>;
    getDatabase: () => TestDatabase;
}

async function startTestRelay(variables: Record<string, string>): Promise<TestRelay> {
    Object.assign(process.env, TEST_VARIABLES, variables);
    const generator = new FakePlaylistGenerator();
    const builder = Test.createTestingModule({ imports: [AppModule.register(OpenAiModule)] });
    if (variables.MODEL_BASE_URL === undefined) {
        builder.overrideProvider(PlaylistGenerator).useValue(generator);
        builder.overrideProvider(modelConfig.KEY).useValue({});
    }
    const module = await builder.compile();
    const app = module.createNestApplication<NestExpressApplication>({
        ...APP_OPTIONS,
        logger: false,
    });
    await startApp(app);
    const url = await app.getUrl();

    return {
        app,
        url,
        generator,
        postDj: (body = createPlaylistRequest()) =>
            request(url).post('/dj').type('json').send(body),
    };
}

/** Gives a test file its own database, which is emptied after each test. */
export function setUpRelayTests(): RelayTestContext {
    let database: TestDatabase;
    const relays: TestRelay[] = [];

    beforeAll(async () => {
        database = await createTestDatabase();
    });
    afterEach(async () => {
        await Promise.all(relays.splice(0).map(relay => relay.app.close()));
        await database.query('TRUNCATE request_counters');
    });
    afterAll(() => database.drop());

    return {
        getDatabase: () => database,
        async startRelay(variables) {
            const relay = await startTestRelay({ DATABASE_URL: database.url, ...variables });
            relays.push(relay);
            return relay;
        },
    };
}
