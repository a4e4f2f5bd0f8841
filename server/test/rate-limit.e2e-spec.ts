import { RateLimitService } from '../src/rate-limit/rate-limit.service';
import { setUpRelayTests, type TestRelay } from './support/set-up-relay-tests';

const { startRelay, getDatabase } = setUpRelayTests();

const EXPIRE_COUNTERS_SQL = "UPDATE request_counters SET expires_at = now() - interval '1 second'";
const SELECT_TOTAL_SQL = "SELECT request_count FROM request_counters WHERE key = 'total'";

/** Sends one request for each X-Forwarded-For value, in order. */
async function collectStatuses(relay: TestRelay, forwardedAddresses: string[]): Promise<number[]> {
    const statuses: number[] = [];
    for (const address of forwardedAddresses) {
        statuses.push((await relay.postDj().set('X-Forwarded-For', address)).status);
    }
    return statuses;
}

describe('the client limit', () => {
    it('admits exactly 20 of 40 concurrent requests across two replicas', async () => {
        const replicas = [await startRelay(), await startRelay()];

        const responses = await Promise.all(
            replicas.flatMap(relay => Array.from({ length: 20 }, () => relay.postDj())),
        );

        expect(responses.filter(response => response.status === 200)).toHaveLength(20);
        expect(responses.filter(response => response.status === 429)).toHaveLength(20);
    });

    it('gives the seconds until the counter expires in Retry-After', async () => {
        const relay = await startRelay({ CLIENT_DAILY_LIMIT: '1' });
        await relay.postDj();

        const response = await relay.postDj();

        expect(response.status).toBe(429);
        expect(Math.round(Number(response.get('Retry-After')) / 3_600)).toBe(24);
    });

    it('starts again after the counter expires', async () => {
        const relay = await startRelay({ CLIENT_DAILY_LIMIT: '1' });
        await relay.postDj();
        await getDatabase().query(EXPIRE_COUNTERS_SQL);

        const statuses = [(await relay.postDj()).status, (await relay.postDj()).status];

        expect(statuses).toEqual([200, 429]);
    });

    it('ignores X-Forwarded-For by default', async () => {
        const relay = await startRelay({ CLIENT_DAILY_LIMIT: '1' });

        expect(await collectStatuses(relay, ['127.0.0.2', '127.0.0.3'])).toEqual([200, 429]);
    });

    it('counts the address that a trusted proxy appended', async () => {
        const relay = await startRelay({ CLIENT_DAILY_LIMIT: '1', TRUSTED_PROXY_COUNT: '1' });

        const statuses = await collectStatuses(relay, [
            '127.0.0.2',
            '127.0.0.3',
            '127.0.0.4, 127.0.0.2',
        ]);

        expect(statuses).toEqual([200, 200, 429]);
    });

    it('does not count an invalid request', async () => {
        const relay = await startRelay();

        await relay.postDj({ prompt: 'x' });

        expect(await getDatabase().query('SELECT * FROM request_counters')).toEqual([]);
    });
});

describe('the total limit', () => {
    it('stops model calls for all clients', async () => {
        const relay = await startRelay({ TOTAL_DAILY_LIMIT: '2', TRUSTED_PROXY_COUNT: '1' });

        const statuses = await collectStatuses(relay, ['127.0.0.2', '127.0.0.3', '127.0.0.4']);

        expect(statuses).toEqual([200, 200, 429]);
        expect(relay.generator.requests).toHaveLength(2);
    });

    it('does not count a request that the client limit refuses', async () => {
        const relay = await startRelay({ CLIENT_DAILY_LIMIT: '1' });

        await relay.postDj();
        await relay.postDj();

        expect(await getDatabase().query(SELECT_TOTAL_SQL)).toEqual([{ request_count: 1 }]);
    });
});

describe('the counters', () => {
    it('hold a hash or "total", a count and an expiry', async () => {
        const relay = await startRelay();

        await relay.postDj();

        expect(await getDatabase().query('SELECT * FROM request_counters ORDER BY key')).toEqual([
            {
                key: expect.stringMatching(/^[0-9a-f]{64}$/),
                request_count: 1,
                expires_at: expect.any(Date),
            },
            { key: 'total', request_count: 1, expires_at: expect.any(Date) },
        ]);
    });

    it('are deleted once they have expired', async () => {
        const relay = await startRelay();
        await relay.postDj();
        await getDatabase().query(`${EXPIRE_COUNTERS_SQL} WHERE key <> 'total'`);

        await relay.app.get(RateLimitService).deleteExpiredCounters();

        expect(await getDatabase().query('SELECT key FROM request_counters')).toEqual([
            { key: 'total' },
        ]);
    });
});
