// Serves the development relay on a database of its own, for the browser tests and the benchmark.
// It prints its URL, and drops the database when its standard input closes.
import { once } from 'node:events';
import { startDevApp } from '../../dev/start-dev-app';
import { createTestDatabase } from './create-test-database';

async function serveRelay(): Promise<void> {
    const database = await createTestDatabase();
    try {
        Object.assign(process.env, { HOST: '127.0.0.1', PORT: '0' });
        const app = await startDevApp(database.url);
        console.log(await app.getUrl());
        await once(process.stdin.resume(), 'end');
        await app.close();
    } finally {
        await database.drop();
    }
}

serveRelay().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
