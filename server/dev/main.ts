// `npm run start:dev`: the relay with a fake generator in place of a model.
import { connectToDatabase } from './connect-to-database';
import { DEV_DATABASE_URL } from './database-url';
import { runMigrations } from './run-migrations';
import { startDevApp } from './start-dev-app';

async function bootstrap(): Promise<void> {
    const client = await connectToDatabase(DEV_DATABASE_URL);
    await client.end();
    await runMigrations(DEV_DATABASE_URL);
    const app = await startDevApp(DEV_DATABASE_URL);
    app.enableShutdownHooks();
    console.log(`AI DJ relay: ${await app.getUrl()}`);
}

bootstrap().catch((error: Error) => {
    console.error(`The AI DJ relay did not start. ${error.message}`);
    process.exit(1);
});
