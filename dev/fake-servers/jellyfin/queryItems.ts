import { getChildren } from '../../demo-library/items';
import type { DemoItem } from '../../demo-library/model';
import { HttpError } from '../shared/HttpError';
import { filterItems } from './filterItems';
import { ITEM_TYPE_NAMES } from './itemNames';
import type { RequestContext } from './RequestContext';
import type { JellyfinItem } from './ServerState';
import { sortItems, UNCACHEABLE_SORT_NAMES } from './sortItems';

const TOP_LEVEL_TYPES = ['movie', 'show', 'artist'];

/** Types that Jellyfin knows and the demo library lacks. Any other name filters nothing. */
const ABSENT_TYPE_NAMES = ['Video', 'MusicVideo', 'BoxSet', 'Folder', 'Photo', 'AudioBook'];
const KNOWN_TYPE_NAMES = [...Object.values(ITEM_TYPE_NAMES), ...ABSENT_TYPE_NAMES];

function getDescendants(item: DemoItem): DemoItem[] {
    return getChildren(item).flatMap(child => [child, ...getDescendants(child)]);
}

/** The items under parentId, or every item of the server without it. */
export function getItemsInScope(
    { state, user, query }: RequestContext,
    isRecursive: boolean,
): JellyfinItem[] {
    const parentId = query.getId('parentId');
    if (parentId === undefined) {
        return [...state.library.itemsById.values(), ...user.playlists];
    }
    const section = state.library.sections.find(candidate => candidate.id === parentId);
    if (section) {
        return section.items.filter(item => isRecursive || TOP_LEVEL_TYPES.includes(item.type));
    }
    const parent = state.findItem(parentId, user);
    if (!parent) {
        throw new HttpError(400, `Unknown parentId: ${query.getText('parentId')}`);
    }
    if (parent.type === 'playlist') {
        return parent.entries.map(entry => entry.track);
    }
    return isRecursive ? getDescendants(parent) : getChildren(parent);
}

function getTypeNames({ query }: RequestContext): string[] {
    return query.getList('includeItemTypes').filter(name => KNOWN_TYPE_NAMES.includes(name));
}

export function filterByType(context: RequestContext, items: JellyfinItem[]): JellyfinItem[] {
    const typeNames = getTypeNames(context);
    return items.filter(
        item => typeNames.length === 0 || typeNames.includes(ITEM_TYPE_NAMES[item.type]),
    );
}

/** A list never includes the further versions of a video, even when ids names one. */
function getCandidates(context: RequestContext): JellyfinItem[] {
    const { state, user, query } = context;
    const ids = new Set(query.getIds('ids'));
    const items =
        ids.size > 0
            ? [...ids].flatMap(id => state.library.itemsById.get(id) ?? user.findPlaylist(id) ?? [])
            : getItemsInScope(context, query.getBoolean('recursive') ?? false);
    return filterByType(context, items);
}

/** Whether the sorted, unfiltered list is the same for every request and user. */
function isCacheable(context: RequestContext): boolean {
    const { query, user } = context;
    const typeNames = getTypeNames(context);
    return (
        typeNames.length > 0 &&
        !typeNames.includes(ITEM_TYPE_NAMES.playlist) &&
        !user.findPlaylist(query.getId('parentId') ?? -1) &&
        query.getText('ids') === undefined &&
        !query.getList('sortBy').some(name => UNCACHEABLE_SORT_NAMES.includes(name))
    );
}

/** Every match of GET /Items, in order. */
export function queryItems(context: RequestContext): JellyfinItem[] {
    if (!isCacheable(context)) {
        return sortItems(context, filterItems(context, getCandidates(context)));
    }
    const { state, query } = context;
    const keyNames = ['parentId', 'recursive', 'includeItemTypes', 'sortBy', 'sortOrder'];
    const cacheKey = keyNames.map(name => query.getText(name)).join('&');
    const items = state.sortedListCache.get(cacheKey) ?? sortItems(context, getCandidates(context));
    state.sortedListCache.set(cacheKey, items);
    return filterItems(context, items);
}
