import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { describeError } from '../common/describe-error';
import { rateLimitConfig, type RateLimitConfig } from '../config/rate-limit.config';
import { hashClientAddress } from './hash-client-address';
import { RateLimitException } from './rate-limit.exception';
import { RequestCounterRepository, type CounterState } from './request-counter.repository';

const TOTAL_KEY = 'total';

@Injectable()
export class RateLimitService {
    private readonly logger = new Logger(RateLimitService.name);

    constructor(
        private readonly counters: RequestCounterRepository,
        @Inject(rateLimitConfig.KEY) private readonly config: RateLimitConfig,
    ) {}

    countClientRequest(clientAddress: string): Promise<void> {
        const key = hashClientAddress(clientAddress, this.config.addressHashSecret);
        return this.enforceLimit(key, this.config.clientDailyLimit, 'per client');
    }

    countModelCall(): Promise<void> {
        return this.enforceLimit(TOTAL_KEY, this.config.totalDailyLimit, 'in total');
    }

    @Cron(CronExpression.EVERY_10_MINUTES)
    async deleteExpiredCounters(): Promise<void> {
        try {
            await this.counters.deleteExpired();
        } catch (error) {
            this.logger.warn(`Cannot delete expired counters: ${describeError(error)}`);
        }
    }

    private async enforceLimit(key: string, limit: number, scope: string): Promise<void> {
        const { requestCount, secondsUntilExpiry } = await this.incrementCounter(key);
        if (requestCount > limit) {
            const message = `The daily limit of ${limit} requests ${scope} is reached`;
            throw new RateLimitException(message, secondsUntilExpiry);
        }
    }

    /** Refuses a request that cannot be counted, since it would leave the model key unprotected. */
    private async incrementCounter(key: string): Promise<CounterState> {
        try {
            return await this.counters.increment(key);
        } catch (error) {
            this.logger.error(`Cannot increment a counter: ${describeError(error)}`);
            throw new ServiceUnavailableException('The database is unavailable');
        }
    }
}
