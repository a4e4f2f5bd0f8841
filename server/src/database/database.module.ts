import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import { databaseConfig } from '../config/database.config';
import { createDataSourceOptions } from './data-source-options';

@Module({
    imports: [
        TypeOrmModule.forRootAsync({
            imports: [ConfigModule.forFeature(databaseConfig)],
            inject: [databaseConfig.KEY],
            useFactory: createDataSourceOptions,
        }),
    ],
})
export class DatabaseModule {}
