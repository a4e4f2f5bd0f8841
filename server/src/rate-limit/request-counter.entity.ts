import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('request_counters')
export class RequestCounter {
    /** `total`, or the keyed hash of a client's address. */
    @PrimaryColumn('text', { primaryKeyConstraintName: 'request_counters_pkey' })
    key!: string;

    @Column('integer', { name: 'request_count' })
    requestCount!: number;

    @Column('timestamptz', { name: 'expires_at' })
    expiresAt!: Date;
}
