import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ErrorResponseFilter } from './common/error-response.filter';
import { ValidationPipe } from './common/validation.pipe';
import { httpConfig } from './config/http.config';
import { DatabaseModule } from './database/database.module';
import { DjModule } from './dj/dj.module';
import { HealthModule } from './health/health.module';

@Module({
    imports: [
        ConfigModule.forRoot({ load: [httpConfig] }),
        ScheduleModule.forRoot(),
        DatabaseModule,
        HealthModule,
    ],
    providers: [
        { provide: APP_PIPE, useClass: ValidationPipe },
        { provide: APP_FILTER, useClass: ErrorResponseFilter },
    ],
})
export class AppModule {
    /** `generatorModule` exports a `PlaylistGenerator`. */
    static register(generatorModule: Type): DynamicModule {
        return { module: AppModule, imports: [DjModule.register(generatorModule)] };
    }
}
