import { type Request, Router } from 'express';
import type { DemoItem } from '../../../demo-library/model';
import { readQuery } from '../../shared/requestLog';
import { formatRow } from '../formatItem';
import { getSortTitle, querySection, SECTION_TYPES } from '../querySection';
import { type Element, omitIfEmpty, requireValue, sendContainer, sendRows } from '../responses';
import type { ServerState } from '../ServerState';

function formatDirectories(directories: Element[]): Element {
    return { size: directories.length, Directory: omitIfEmpty(directories) };
}

function countFirstCharacters(items: DemoItem[]): Element[] {
    const counts = new Map<string, number>();
    for (const item of items) {
        const title = /^\p{L}/u.exec(getSortTitle(item))?.[0].toUpperCase() ?? '#';
        counts.set(title, (counts.get(title) ?? 0) + 1);
    }
    return [...counts].map(([title, size]) => ({ title, size, key: encodeURIComponent(title) }));
}

export function createSectionRouter(server: ServerState): Router {
    const router = Router();

    function queryItems(request: Request): DemoItem[] {
        const section = requireValue(server.findSection(request.params.id), 404);
        return querySection(section, readQuery(request), server.requireUser(request));
    }

    router.get('/library/sections', (_request, response) => {
        const directories = server.library.sections.map(({ id, title, type }) => ({
            key: String(id),
            title,
            type: SECTION_TYPES[type],
        }));
        sendContainer(response, formatDirectories(directories));
    });

    router.get('/library/sections/:id/all', (request, response) => {
        const user = server.requireUser(request);
        sendRows(response, queryItems(request), item => formatRow(item, user));
    });

    router.get('/library/sections/:id/firstCharacter', (request, response) => {
        sendContainer(response, formatDirectories(countFirstCharacters(queryItems(request))));
    });

    router.get('/library/sections/:id/genre', (request, response) => {
        const directories = [...new Set(queryItems(request).flatMap(item => item.genres))]
            .sort((first, second) => first.name.localeCompare(second.name))
            .map(({ id, name }) => ({ key: String(id), title: name, type: 'genre' }));
        sendContainer(response, formatDirectories(directories));
    });

    return router;
}
