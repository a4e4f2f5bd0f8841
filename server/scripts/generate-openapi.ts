import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { AppModule } from '../src/app.module';
import { OpenAiModule } from '../src/openai/openai.module';

async function generateOpenApi(): Promise<void> {
    // Preview mode instantiates no provider, so it needs no database and no variables.
    const app = await NestFactory.create(AppModule.register(OpenAiModule), {
        preview: true,
        logger: ['error'],
    });
    const config = new DocumentBuilder().setTitle('Foyer AI DJ relay').setVersion('1.0.0').build();
    const document = SwaggerModule.createDocument(app, config, {
        operationIdFactory: (_controllerName, methodName) => methodName,
    });
    const json = JSON.stringify(cleanupOpenApiDoc(document), null, 4);
    await writeFile(path.join(__dirname, '../openapi.json'), `${json}\n`);
    await app.close();
}

void generateOpenApi();
