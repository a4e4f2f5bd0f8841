import type { Request } from 'express';
import { isVideo } from '../../demo-library/items';
import type { DemoItem, DemoVersion } from '../../demo-library/model';
import { HttpError } from '../shared/HttpError';
import type { UserState } from '../shared/UserState';
import { requireSession } from './authorization';
import { parseId } from './formats';
import { Query } from './Query';
import type { JellyfinItem, ServerState, Session } from './ServerState';

export interface RequestContext {
    state: ServerState;
    session: Session;
    user: UserState;
    query: Query;
}

/** Gives 401 without a valid token. */
export function authorizeRequest(state: ServerState, request: Request): RequestContext {
    const session = requireSession(state, request);
    return { state, session, user: session.user, query: new Query(request) };
}

export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
    if (value === undefined || value === null) {
        throw new HttpError(404, `Not found: ${description}`);
    }
    return value;
}

export function requireItem({ state, user }: RequestContext, id: unknown): JellyfinItem {
    return requireFound(state.findItem(parseId(id), user), `item ${id}`);
}

export function requireLibraryItem(state: ServerState, id: unknown): DemoItem {
    return requireFound(state.findLibraryItem(parseId(id)), `item ${id}`);
}

/** The first version when `mediaSourceId` is undefined. */
export function requireVersion(
    state: ServerState,
    itemId: string,
    mediaSourceId: string | undefined,
): DemoVersion {
    const item = requireLibraryItem(state, itemId);
    const versionId = mediaSourceId === undefined ? item.id : parseId(mediaSourceId);
    const versions = isVideo(item) ? item.versions : [];
    return requireFound(
        versions.find(version => version.id === versionId),
        `media source ${mediaSourceId} of video ${itemId}`,
    );
}
