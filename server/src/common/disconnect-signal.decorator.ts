import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Response } from 'express';

/** An `AbortSignal` that aborts when the response closes, as it does when the client disconnects. */
export const DisconnectSignal = createParamDecorator(
    (_data: unknown, context: ExecutionContext): AbortSignal => {
        const response = context.switchToHttp().getResponse<Response>();
        if (response.closed) {
            return AbortSignal.abort();
        }
        const controller = new AbortController();
        response.once('close', () => controller.abort());
        return controller.signal;
    },
);
