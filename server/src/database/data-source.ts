// The data source of the TypeORM CLI, which runs without Nest's ConfigModule.
import { config as loadEnvFile } from 'dotenv';
import { DataSource } from 'typeorm';
import { databaseConfig } from '../config/database.config';
import { createDataSourceOptions } from './data-source-options';

loadEnvFile({ quiet: true });

export const dataSource = new DataSource(createDataSourceOptions(databaseConfig()));
