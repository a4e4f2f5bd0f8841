import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Request, Response } from 'express';
import { HttpError } from '../shared/HttpError';
import { readQuery } from '../shared/requestLog';

export type Element = Record<string, unknown>;

export function requireValue<Value>(value: Value | null | undefined, status: number): Value {
    if (value === null || value === undefined) {
        throw new HttpError(status);
    }
    return value;
}

/** Every `X-Plex-*` header is also accepted as a query parameter. */
export function readPlexField(request: Request, name: string): string | undefined {
    return readQuery(request)[name] ?? request.get(name);
}

export function escapeMarkup(text: string): string {
    return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatXml(name: string, value: unknown): string {
    if (Array.isArray(value)) {
        return value.map(element => formatXml(name, element)).join('');
    }
    const entries = Object.entries(value ?? {}).filter(([, field]) => field !== undefined);
    const attributes = entries
        .filter(([, field]) => typeof field !== 'object')
        .map(([key, field]) => ` ${key}="${escapeMarkup(String(field))}"`);
    const children = entries
        .filter(([, field]) => typeof field === 'object' && field !== null)
        .map(([key, field]) => formatXml(key, field));
    return `<${name}${attributes.join('')}>${children.join('')}</${name}>`;
}

/** Sends XML unless the request asks for JSON by name; a wildcard does not count. */
export function sendBody(
    response: Response,
    xmlRootName: string,
    content: unknown,
    json = content,
): void {
    if (response.req.get('Accept')?.includes('application/json')) {
        response.json(json);
    } else {
        response.type('text/xml').send(formatXml(xmlRootName, content));
    }
}

export function sendContainer(response: Response, container: Element): void {
    sendBody(response, 'MediaContainer', container, { MediaContainer: container });
}

/** An empty list has no array. */
export function omitIfEmpty<Value>(values: Value[]): Value[] | undefined {
    return values.length > 0 ? values : undefined;
}

/** Plex omits zero, false and null. */
export function omitIfUnset<Value>(value: Value | null): Value | undefined {
    return value || undefined;
}

/** Pages only when the request has both paging parameters. */
export function sendRows<Row>(
    response: Response,
    rows: Row[],
    formatRow: (row: Row) => Element,
): void {
    const start = readPlexField(response.req, 'X-Plex-Container-Start');
    const size = readPlexField(response.req, 'X-Plex-Container-Size');
    const isPaged = start !== undefined && size !== undefined;
    const page = isPaged ? rows.slice(Number(start), Number(start) + Number(size)) : rows;
    sendContainer(response, {
        size: page.length,
        ...(isPaged ? { offset: Number(start), totalSize: rows.length } : {}),
        Metadata: omitIfEmpty(page.map(row => formatRow(row))),
    });
}

/** A media server's errors are HTML, whatever the request accepts. */
export const sendHtmlError: ErrorRequestHandler = (error, _request, response, next) => {
    if (!(error instanceof HttpError)) {
        next(error);
        return;
    }
    const title = STATUS_CODES[error.status];
    const page = `<html><head><title>${title}</title></head><body><h1>${error.status} ${title}</h1></body></html>`;
    response.status(error.status).send(page);
};
