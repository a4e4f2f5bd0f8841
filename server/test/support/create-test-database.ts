import { randomBytes } from 'node:crypto';
import { connectToDatabase } from '../../dev/connect-to-database';
import { DEV_DATABASE_URL } from '../../dev/database-url';
import { runMigrations } from '../../dev/run-migrations';

export interface TestDatabase {
    url: string;
    query(sql: string): Promise<unknown[]>;
    drop(): Promise<void>;
}

async function runQuery(url: string, sql: string): Promise<unknown[]> {
    const client = await connectToDatabase(url);
    try {
        return (await client.query<Record<string, unknown>>(sql)).rows;
    } finally {
        await client.end();
    }
}

/** Creates a migrated database beside the one that DATABASE_URL names, which stays untouched. */
export async function createTestDatabase(): Promise<TestDatabase> {
    const name = `foyer_test_${randomBytes(6).toString('hex')}`;
    await runQuery(DEV_DATABASE_URL, `CREATE DATABASE ${name}`);
    const url = new URL(DEV_DATABASE_URL);
    url.pathname = `/${name}`;
    await runMigrations(url.href);

    return {
        url: url.href,
        query: sql => runQuery(url.href, sql),
        async drop() {
            await runQuery(DEV_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
        },
    };
}
