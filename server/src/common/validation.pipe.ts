import { BadRequestException } from '@nestjs/common';
import { createZodValidationPipe } from 'nestjs-zod';
import { z } from 'zod';

const MAX_ISSUE_COUNT = 5;

/** An issue about unknown keys quotes all of them. */
const MAX_ISSUE_LENGTH = 200;

function formatIssue({ path, message }: z.core.$ZodIssue): string {
    return `${path.join('.') || 'body'}: ${message}`.slice(0, MAX_ISSUE_LENGTH);
}

function createValidationException(error: unknown): BadRequestException {
    const issues = error instanceof z.ZodError ? error.issues : [];
    return new BadRequestException(issues.slice(0, MAX_ISSUE_COUNT).map(formatIssue).join('; '));
}

export const ValidationPipe = createZodValidationPipe({ createValidationException });
