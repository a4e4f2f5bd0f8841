import type { DemoLibrary, DemoTrack, ItemState } from '../../demo-library/model';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';

export interface DemoPlaylist {
    type: 'playlist';
    id: number;
    title: string;
    /** Epoch milliseconds. */
    addedAt: number;
    entries: { id: number; track: DemoTrack }[];
}

const INITIAL_STATE: ItemState = {
    positionMs: 0,
    isWatched: false,
    playCount: 0,
    lastPlayedAt: null,
    isFavorite: false,
};

/** Playlist and entry ids start above every library id, and each user has a separate range. */
const ID_RANGE_SIZE = 10_000_000;

/** One user's data on one server. It stores values as given; each server applies its own rules. */
export class UserState {
    playlists: DemoPlaylist[] = [];
    private readonly itemStates = new Map<number, ItemState>();
    private lastId: number;

    constructor(
        /** From 1. */
        readonly id: number,
        readonly login: TestLogin,
    ) {
        this.lastId = id * ID_RANGE_SIZE;
    }

    getItemState(item: { id: number }): Readonly<ItemState> {
        return this.itemStates.get(item.id) ?? INITIAL_STATE;
    }

    setItemState(item: { id: number }, changes: Partial<ItemState>): void {
        this.itemStates.set(item.id, { ...this.getItemState(item), ...changes });
    }

    findPlaylist(id: number): DemoPlaylist | undefined {
        return this.playlists.find(playlist => playlist.id === id);
    }

    createPlaylist(title: string, tracks: DemoTrack[]): DemoPlaylist {
        const playlist: DemoPlaylist = {
            type: 'playlist',
            id: this.createId(),
            title,
            addedAt: Date.now(),
            entries: [],
        };
        this.appendTracks(playlist, tracks);
        this.playlists.push(playlist);
        return playlist;
    }

    appendTracks(playlist: DemoPlaylist, tracks: DemoTrack[]): void {
        for (const track of tracks) {
            playlist.entries.push({ id: this.createId(), track });
        }
    }

    deletePlaylist(playlist: DemoPlaylist): void {
        this.playlists = this.playlists.filter(candidate => candidate !== playlist);
    }

    private createId(): number {
        this.lastId += 1;
        return this.lastId;
    }
}

/** A new state for each test login. */
export function createUserStates({ activity }: DemoLibrary): UserState[] {
    return Object.values(TEST_LOGINS).map((login, index) => {
        const user = new UserState(index + 1, login);
        if (login.hasActivity) {
            activity.itemStates.forEach((state, item) => user.setItemState(item, state));
            activity.playlists.forEach(({ title, tracks }) => user.createPlaylist(title, tracks));
        }
        return user;
    });
}

export function findUserState(users: UserState[], { username }: TestLogin): UserState {
    const user = users.find(candidate => candidate.login.username === username);
    if (!user) {
        throw new Error(`No user with username "${username}"`);
    }
    return user;
}
