import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRequestCounters1799647200000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE "request_counters" (
                "key" text NOT NULL,
                "request_count" integer NOT NULL,
                "expires_at" timestamp with time zone NOT NULL,
                CONSTRAINT "request_counters_pkey" PRIMARY KEY ("key")
            )
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE "request_counters"');
    }
}
