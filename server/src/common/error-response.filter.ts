import {
    Catch,
    HttpException,
    HttpStatus,
    Logger,
    type ArgumentsHost,
    type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { RateLimitException } from '../rate-limit/rate-limit.exception';
import { MAX_BODY_BYTES } from './body-limit';
import { describeError } from './describe-error';
import type { ErrorResponseDto } from './error-response.dto';

/** body-parser sets `expose` on the errors that a client causes. */
const bodyErrorSchema = z.object({
    expose: z.literal(true),
    statusCode: z.int(),
    message: z.string(),
});

/** Replaces Nest's default filter, which logs an unknown error together with its message. */
@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
    private readonly logger = new Logger(ErrorResponseFilter.name);

    catch(error: unknown, host: ArgumentsHost): void {
        const response = host.switchToHttp().getResponse<Response>();
        if (response.closed) {
            return;
        }
        if (error instanceof RateLimitException) {
            response.setHeader('Retry-After', error.retryAfterSeconds);
        }
        const body = this.createBody(error);
        response.status(body.statusCode).json(body);
    }

    private createBody(error: unknown): ErrorResponseDto {
        if (error instanceof HttpException) {
            return { statusCode: error.getStatus(), message: error.message };
        }
        const { data: bodyError } = bodyErrorSchema.safeParse(error);
        if (bodyError?.statusCode === HttpStatus.PAYLOAD_TOO_LARGE.valueOf()) {
            return {
                statusCode: bodyError.statusCode,
                message: `body: Exceeds ${MAX_BODY_BYTES} bytes`,
            };
        }
        if (bodyError) {
            return { statusCode: HttpStatus.BAD_REQUEST, message: `body: ${bodyError.message}` };
        }
        this.logger.error(`Unhandled error: ${describeError(error)}`);
        return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Internal server error' };
    }
}
