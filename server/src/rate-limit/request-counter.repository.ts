import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Raw, Repository } from 'typeorm';
import { RequestCounter } from './request-counter.entity';

export interface CounterState {
    requestCount: number;
    secondsUntilExpiry: number;
}

// One statement on the database's clock, so that all replicas agree on the count and the window.
const INCREMENT_SQL = `
    INSERT INTO request_counters AS counter (key, request_count, expires_at)
    VALUES ($1, 1, now() + interval '24 hours')
    ON CONFLICT (key) DO UPDATE SET
        request_count =
            CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
        expires_at =
            CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING
        request_count AS "requestCount",
        ceil(extract(epoch FROM expires_at - now()))::integer AS "secondsUntilExpiry"
`;

@Injectable()
export class RequestCounterRepository {
    constructor(
        @InjectRepository(RequestCounter) private readonly counters: Repository<RequestCounter>,
    ) {}

    /** A counter expires 24 hours after its first request. */
    async increment(key: string): Promise<CounterState> {
        const [state] = await this.counters.query<[CounterState]>(INCREMENT_SQL, [key]);
        return state;
    }

    async deleteExpired(): Promise<void> {
        await this.counters.delete({ expiresAt: Raw(column => `${column} <= now()`) });
    }
}
