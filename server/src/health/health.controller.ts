import { Controller, Get, UseFilters } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';
import {
    HealthCheck,
    HealthCheckService,
    TypeOrmHealthIndicator,
    type HealthCheckResult,
} from '@nestjs/terminus';

// Nest's default filter keeps the report that Terminus puts in the body of a 503.
@UseFilters(BaseExceptionFilter)
@Controller('health')
export class HealthController {
    constructor(
        private readonly healthCheckService: HealthCheckService,
        private readonly database: TypeOrmHealthIndicator,
    ) {}

    @Get()
    @HealthCheck()
    @ApiOperation({ summary: 'Check the database connection' })
    checkHealth(): Promise<HealthCheckResult> {
        return this.healthCheckService.check([() => this.database.pingCheck('database')]);
    }
}
