import type { Request } from 'express';
import { HttpError } from '../shared/HttpError';
import { readQuery } from '../shared/requestLog';
import { parseId } from './formats';

const INT32_MAX = 2_147_483_647;

/** Query parameters as ASP.NET binds them: names ignore case, and a malformed value gives 400. */
export class Query {
    private readonly values: Map<string, string>;

    constructor(request: Request) {
        const entries = Object.entries(readQuery(request));
        this.values = new Map(entries.map(([name, value]) => [name.toLowerCase(), value]));
    }

    getText(name: string): string | undefined {
        return this.values.get(name.toLowerCase()) || undefined;
    }

    getList(name: string, separator = ','): string[] {
        return this.getText(name)?.split(separator) ?? [];
    }

    getId(name: string): number | undefined {
        const text = this.getText(name);
        return text === undefined ? undefined : parseId(text);
    }

    getIds(name: string): number[] {
        return this.getList(name).map(parseId);
    }

    getInteger(name: string): number | undefined {
        const text = this.getText(name);
        return text === undefined ? undefined : requireInt32(name, Number(text));
    }

    getBoolean(name: string): boolean | undefined {
        const text = this.getText(name)?.toLowerCase();
        if (text !== undefined && text !== 'true' && text !== 'false') {
            throw new HttpError(400, `${name} must be true or false, received ${text}`);
        }
        return text === undefined ? undefined : text === 'true';
    }
}

export function requireInt32(name: string, value: number): number {
    if (!Number.isInteger(value) || Math.abs(value) > INT32_MAX) {
        throw new HttpError(400, `${name} must be a 32-bit integer, received ${value}`);
    }
    return value;
}

/** The JSON body, unvalidated. */
export function readBody<Body>(request: Request): Partial<Body> {
    if (!request.is('application/json')) {
        throw new HttpError(415, `Unsupported Content-Type: ${request.get('Content-Type')}`);
    }
    return request.body;
}
