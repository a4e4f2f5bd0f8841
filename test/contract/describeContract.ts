import { connectClient } from './connectClient';
import type { Contract } from './Contract';
import type { ContractTarget } from './ContractTarget';
import { discoverItems } from './discoverItems';
import { describeDetail } from './sections/detail';
import { describeLists } from './sections/lists';
import { describeMusic } from './sections/music';
import { describeAudioPlayback, describeVideoPlayback } from './sections/playback';
import { describePlaylists } from './sections/playlists';
import { describeProgress } from './sections/progress';
import { describeSearch } from './sections/search';
import { describeSession } from './sections/session';
import { describeShows } from './sections/shows';

const SECTIONS = {
    lists: describeLists,
    detail: describeDetail,
    shows: describeShows,
    search: describeSearch,
    music: describeMusic,
    playlists: describePlaylists,
    'video playback': describeVideoPlayback,
    'audio playback': describeAudioPlayback,
    progress: describeProgress,
    session: describeSession,
};

/** Declares the tests that every `MediaServerClient` must pass. */
export function describeContract(startTarget: () => Promise<ContractTarget>): void {
    let target: ContractTarget | undefined;
    let contract: Contract;

    beforeAll(async () => {
        target = await startTarget();
        const connectedClient = await connectClient(target);
        contract = {
            ...connectedClient,
            ...(await discoverItems(connectedClient.client)),
            target,
        };
    });

    afterAll(async () => {
        try {
            await contract?.client.signOut();
        } finally {
            await target?.close();
        }
    });

    for (const [title, describeSection] of Object.entries(SECTIONS)) {
        describe(title, () => describeSection(() => contract));
    }
}
