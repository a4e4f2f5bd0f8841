import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import { rateLimitConfig } from '../config/rate-limit.config';
import { RateLimitService } from './rate-limit.service';
import { RequestCounter } from './request-counter.entity';
import { RequestCounterRepository } from './request-counter.repository';

@Module({
    imports: [ConfigModule.forFeature(rateLimitConfig), TypeOrmModule.forFeature([RequestCounter])],
    providers: [RateLimitService, RequestCounterRepository],
    exports: [RateLimitService],
})
export class RateLimitModule {}
