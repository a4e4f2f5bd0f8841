import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { isVideo } from '../../demo-library/items';
import type {
    DemoItem,
    DemoLibrary,
    DemoSection,
    DemoSubtitleTrack,
    DemoVersion,
    HlsRendition,
} from '../../demo-library/model';
import { PLEX_HOME_LOGINS } from '../../testLogins';
import { createUserStates, UserState } from '../shared/UserState';
import { readPlexField, requireValue } from './responses';
import { TokenIssuer } from './TokenIssuer';

/** The owner's settings, which a test can change at any time. */
export interface ServerSettings {
    /** Without a pass, video is refused outside the local network. */
    hasRemotePass: boolean;
    /** False stands for a bandwidth limit that rules out direct play. */
    allowsDirectPlay: boolean;
    watchedRatio: number;
    /** Makes each progress report end the playback with this message. */
    terminationText: string | null;
}

export interface TrackSelection {
    audioStreamId: number | null;
    subtitleStreamId: number | null;
}

export interface Transcode {
    /** The parameters of the decision, which `start.m3u8` must repeat. */
    parameters: Record<string, string>;
    rendition: HlsRendition;
    segmentedSubtitle: DemoSubtitleTrack | null;
}

/** Plex has no mixed libraries, so one is served as a movie library without its shows. */
function isServed(item: DemoItem, section: DemoSection | undefined): boolean {
    return section?.type !== 'mixed' || item.type === 'movie';
}

export class ServerState {
    readonly machineId: string;
    readonly tokens: TokenIssuer;
    readonly users: UserState[];
    readonly items: DemoItem[];
    readonly settings: ServerSettings = {
        hasRemotePass: true,
        allowsDirectPlay: true,
        watchedRatio: 0.9,
        terminationText: null,
    };

    /** By the `session` parameter. */
    readonly transcodes = new Map<string, Transcode>();
    /** The session identifiers whose last decision was direct play. */
    readonly directPlaySessionIds = new Set<string>();
    /** The session identifiers whose play has been counted. */
    readonly countedSessionIds = new Set<string>();

    private readonly versionsByPartId: Map<number, DemoVersion>;
    private readonly trackSelections = new Map<string, TrackSelection>();

    constructor(
        readonly name: string,
        readonly library: DemoLibrary,
    ) {
        this.machineId = createHash('sha1').update(name).digest('hex');
        this.tokens = new TokenIssuer(this.machineId);
        this.users = createUserStates(library);
        for (const login of Object.values(PLEX_HOME_LOGINS)) {
            this.users.push(new UserState(this.users.length + 1, login));
        }
        this.items = library.sections.flatMap(section =>
            section.items.filter(item => isServed(item, section)),
        );
        const versions = this.items.filter(isVideo).flatMap(video => video.versions);
        this.versionsByPartId = new Map(versions.map(version => [version.id, version]));
    }

    /** Accepts this server's token only, and not the account's. */
    requireUser(request: Request): UserState {
        const token = readPlexField(request, 'X-Plex-Token');
        const user = this.users.find(({ login }) => this.tokens.getToken(login) === token);
        return requireValue(user, 401);
    }

    findSection(id: unknown): DemoSection | undefined {
        return this.library.sections.find(section => section.id === Number(id));
    }

    findItem(id: unknown): DemoItem | undefined {
        const item = this.library.itemsById.get(Number(id));
        return item && isServed(item, this.findSection(item.sectionId)) ? item : undefined;
    }

    requireItem(id: unknown): DemoItem {
        return requireValue(this.findItem(id), 404);
    }

    findVersion(partId: unknown): DemoVersion | undefined {
        return this.versionsByPartId.get(Number(partId));
    }

    getTrackSelection(user: UserState, version: DemoVersion): TrackSelection {
        const selection = this.trackSelections.get(`${user.id}/${version.id}`);
        return selection ?? { audioStreamId: null, subtitleStreamId: null };
    }

    setTrackSelection(user: UserState, version: DemoVersion, selection: TrackSelection): void {
        this.trackSelections.set(`${user.id}/${version.id}`, selection);
    }
}
