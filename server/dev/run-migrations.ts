import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../src/database/data-source-options';

export async function runMigrations(url: string): Promise<void> {
    const dataSource = await new DataSource(createDataSourceOptions({ url })).initialize();
    try {
        await dataSource.runMigrations();
    } finally {
        await dataSource.destroy();
    }
}
