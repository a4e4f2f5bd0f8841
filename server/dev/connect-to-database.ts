import { Client, DatabaseError } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Rejects with one line that names the fix. It omits the URL, which holds a password. */
export async function connectToDatabase(url: string): Promise<Client> {
    if (!URL.canParse(url) || !/^postgres(ql)?:\/\//.test(url)) {
        throw new Error(
            'DATABASE_URL is invalid: set it to postgres://user:password@host:port/database.',
        );
    }
    const client = new Client({
        connectionString: url,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
        return client;
    } catch (error) {
        const message =
            error instanceof DatabaseError
                ? `PostgreSQL refused the connection (${error.message}): create the role and the database as README.md shows, or correct DATABASE_URL.`
                : `PostgreSQL is unreachable at ${client.host}:${client.port}: start it, or set DATABASE_URL to its address.`;
        throw new Error(message, { cause: error });
    }
}
