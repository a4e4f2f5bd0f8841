import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import { OpenAiModule } from './openai/openai.module';
import { APP_OPTIONS, startApp } from './start-app';

async function bootstrap(): Promise<void> {
    const app = await NestFactory.create<NestExpressApplication>(
        AppModule.register(OpenAiModule),
        APP_OPTIONS,
    );
    app.enableShutdownHooks();
    await startApp(app);
    Logger.log(`Listening on ${await app.getUrl()}`, 'Relay');
}

void bootstrap();
