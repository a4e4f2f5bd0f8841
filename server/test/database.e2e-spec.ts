import request from 'supertest';
import { DataSource } from 'typeorm';
import { startDatabaseProxy, type DatabaseProxy } from './support/database-proxy';
import { setUpRelayTests, type TestRelay } from './support/set-up-relay-tests';

const { startRelay, getDatabase } = setUpRelayTests();

let proxy: DatabaseProxy;
let relay: TestRelay;

beforeEach(async () => {
    proxy = await startDatabaseProxy(getDatabase().url);
    relay = await startRelay({ DATABASE_URL: proxy.url });
});

afterEach(() => proxy.close());

describe('GET /health', () => {
    it('responds 200 while the database is up', async () => {
        const response = await request(relay.url).get('/health');

        expect(response.status).toBe(200);
        expect(response.body.details).toEqual({ database: { status: 'up' } });
    });

    it('responds 503 while the database is down', async () => {
        proxy.setAvailable(false);

        const response = await request(relay.url).get('/health');

        expect(response.status).toBe(503);
        expect(response.body.details.database.status).toBe('down');
    });
});

describe('POST /dj', () => {
    it('responds 503 without a model call while the database is down', async () => {
        proxy.setAvailable(false);

        const response = await relay.postDj();

        expect(response.status).toBe(503);
        expect(relay.generator.requests).toEqual([]);
    });

    it('recovers when the database is back', async () => {
        proxy.setAvailable(false);
        await relay.postDj().expect(503);
        proxy.setAvailable(true);

        const response = await relay.postDj();

        expect(response.status).toBe(200);
    });
});

describe('the migrations', () => {
    it('produce the schema that the entities declare', async () => {
        const { upQueries } = await relay.app.get(DataSource).driver.createSchemaBuilder().log();

        expect(upQueries).toEqual([]);
    });
});
