import { randomBytes } from 'node:crypto';
import { isVideo } from '../../demo-library/items';
import type { DemoItem, DemoLibrary } from '../../demo-library/model';
import { createUserStates, type DemoPlaylist, type UserState } from '../shared/UserState';

export interface JellyfinSettings {
    name: string;
    version: string;
    machineId: string;
    /**
     * `starting` serves public info with camelCase keys and 503 elsewhere, `migrating` serves 503
     * everywhere, and `unconfigured` has not completed the startup wizard.
     */
    status: 'running' | 'starting' | 'migrating' | 'unconfigured';
    /** Reports the client as outside the server's network. */
    isRemote: boolean;
    isQuickConnectEnabled: boolean;
}

export type JellyfinItem = DemoItem | DemoPlaylist;

export interface Session {
    token: string;
    user: UserState;
    deviceId: string;
}

export interface QuickConnectRequest {
    secret: string;
    code: string;
    deviceId: string;
    approvedUser: UserState | null;
    expiresAt: number;
}

export function createRandomId(): string {
    return randomBytes(16).toString('hex');
}

export class ServerState {
    readonly users: UserState[];
    sessions: Session[] = [];
    quickConnectRequests: QuickConnectRequest[] = [];
    /** The PlaySessionId of each TranscodingUrl that was issued and not yet stopped. */
    readonly openTranscodeIds = new Set<string>();
    readonly sortedListCache = new Map<string, JellyfinItem[]>();
    /** Jellyfin 12 makes each further version of a video an item, with its own user data. */
    private readonly versionItems = new Map<number, DemoItem>();

    constructor(
        readonly library: DemoLibrary,
        readonly settings: JellyfinSettings,
        readonly basePath: string,
    ) {
        this.users = createUserStates(library);
        for (const video of [...library.itemsById.values()].filter(isVideo)) {
            for (const version of video.versions.slice(1)) {
                const others = video.versions.filter(other => other !== version);
                this.versionItems.set(version.id, {
                    ...video,
                    id: version.id,
                    versions: [version, ...others],
                });
            }
        }
    }

    findLibraryItem(id: number): DemoItem | undefined {
        return this.library.itemsById.get(id) ?? this.versionItems.get(id);
    }

    findItem(id: number, user: UserState): JellyfinItem | undefined {
        return this.findLibraryItem(id) ?? user.findPlaylist(id);
    }

    /** Revokes the previous token of the same user and device. */
    createSession(user: UserState, deviceId: string): Session {
        const session = { token: createRandomId(), user, deviceId };
        this.sessions = this.sessions.filter(
            other => other.user !== user || other.deviceId !== deviceId,
        );
        this.sessions.push(session);
        return session;
    }
}
