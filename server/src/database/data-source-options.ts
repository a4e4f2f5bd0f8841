import type { DataSourceOptions } from 'typeorm';
import type { DatabaseConfig } from '../config/database.config';
import { RequestCounter } from '../rate-limit/request-counter.entity';
import { CreateRequestCounters1799647200000 } from './migrations/1799647200000-create-request-counters';

/** Without a timeout, a database that stops responding holds every request open. */
const TIMEOUT_MS = 5_000;

export function createDataSourceOptions({ url }: DatabaseConfig): DataSourceOptions {
    return {
        type: 'postgres',
        url,
        entities: [RequestCounter],
        migrations: [CreateRequestCounters1799647200000],
        connectTimeoutMS: TIMEOUT_MS,
        extra: { query_timeout: TIMEOUT_MS },
    };
}
