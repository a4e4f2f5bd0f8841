import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class ErrorResponseDto extends createZodDto(
    z.object({ statusCode: z.int(), message: z.string().describe('Names the cause.') }),
) {}
