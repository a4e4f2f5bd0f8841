import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from '../src/app.module';
import { PlaylistGenerator } from '../src/playlist-generator/playlist-generator';
import { APP_OPTIONS, startApp } from '../src/start-app';
import { FakeMoodPlaylistGenerator } from './fake-mood-playlist-generator';

/** The browser preview, on any port. A phone needs no CORS, so production sends no such header. */
const PREVIEW_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

const DEV_VARIABLES = {
    ADDRESS_HASH_SECRET: 'development-address-hash-secret-0',
    CLIENT_DAILY_LIMIT: '10000',
    TOTAL_DAILY_LIMIT: '10000',
};

@Module({
    providers: [{ provide: PlaylistGenerator, useClass: FakeMoodPlaylistGenerator }],
    exports: [PlaylistGenerator],
})
class FakeGeneratorModule {}

export async function startDevApp(databaseUrl: string): Promise<NestExpressApplication> {
    for (const [name, value] of Object.entries(DEV_VARIABLES)) {
        process.env[name] ||= value;
    }
    process.env.DATABASE_URL = databaseUrl;

    const app = await NestFactory.create<NestExpressApplication>(
        AppModule.register(FakeGeneratorModule),
        {
            ...APP_OPTIONS,
            cors: { origin: PREVIEW_ORIGIN },
            logger: ['warn'],
            abortOnError: false,
        },
    );
    await startApp(app);
    return app;
}
