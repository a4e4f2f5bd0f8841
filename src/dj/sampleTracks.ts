import type { Track } from '@/domain/items';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { throwIfCancelled } from '@/media-servers/MediaServerError';
import { removeDuplicates } from '@/utility/arrays';
import { createPromptFilters, type PromptFilter } from './createPromptFilters';
import { fetchMusicLibraries, type CountedLibrary } from './musicLibraries';
import { RELAY_LIMITS } from './relayApi';

const SAMPLE_SIZE = RELAY_LIMITS.maxTrackCount;
const MAX_MOST_PLAYED_COUNT = SAMPLE_SIZE / 4;

interface SampleContext {
    client: MediaServerClient;
    libraries: CountedLibrary[];
    prompt: string;
    signal: AbortSignal;
}

function countTracks(libraries: CountedLibrary[]): number {
    return libraries.reduce((total, { trackCount }) => total + trackCount, 0);
}

/** Merges the lists so that any prefix of the result holds the same fraction of each. */
function interleaveLists(lists: Track[][]): Track[] {
    return lists
        .flatMap(list => list.map((track, index) => ({ track, fraction: index / list.length })))
        .sort((first, second) => first.fraction - second.fraction)
        .map(({ track }) => track);
}

async function fetchNamedTracks({
    client,
    libraries,
    prompt,
    signal,
}: SampleContext): Promise<Track[]> {
    const filterLists = await Promise.all(
        libraries.map(library => createPromptFilters(client, library, prompt)),
    );
    const filters = filterLists.flat();
    const findMatches = async (filter: PromptFilter, limit: number) => ({
        filter,
        tracks: await client.music.findTracks({ ...filter, order: 'random', limit }, signal),
    });

    // The filters start with equal shares. Those that fill theirs then divide the unused rest.
    const share = Math.ceil(SAMPLE_SIZE / filters.length);
    const matches = await Promise.all(filters.map(filter => findMatches(filter, share)));
    const fullMatches = matches.filter(({ tracks }) => tracks.length >= share);
    const unusedCount = SAMPLE_SIZE - matches.flatMap(({ tracks }) => tracks).length;
    const extraShare = Math.floor(unusedCount / fullMatches.length);
    const finalMatches = await Promise.all(
        matches.map(match =>
            fullMatches.includes(match) && extraShare > 0
                ? findMatches(match.filter, share + extraShare)
                : match,
        ),
    );
    return interleaveLists(finalMatches.map(({ tracks }) => tracks));
}

async function fetchMostPlayedTracks({
    client,
    libraries,
    signal,
}: SampleContext): Promise<Track[]> {
    const lists = await Promise.all(
        libraries.map(({ id }) =>
            client.music.findTracks(
                { libraryId: id, order: 'mostPlayed', limit: MAX_MOST_PLAYED_COUNT },
                signal,
            ),
        ),
    );
    return lists
        .flat()
        .filter(({ playCount }) => playCount > 0)
        .sort((first, second) => second.playCount - first.playCount)
        .slice(0, MAX_MOST_PLAYED_COUNT);
}

/** A whole sample, so that enough remain after duplicates. Each library contributes by its size. */
async function fetchRandomTracks({ client, libraries, signal }: SampleContext): Promise<Track[]> {
    const totalCount = countTracks(libraries);
    const lists = await Promise.all(
        libraries.map(({ id, trackCount }) => {
            const limit = Math.ceil((SAMPLE_SIZE * trackCount) / totalCount);
            return client.music.findTracks({ libraryId: id, order: 'random', limit }, signal);
        }),
    );
    return interleaveLists(lists);
}

/**
 * Selects at most 2,000 tracks from all music libraries, the most relevant first. The number of
 * requests per library has a limit that does not depend on its size.
 */
export async function sampleTracks(
    client: MediaServerClient,
    prompt: string,
    signal: AbortSignal,
): Promise<Track[]> {
    const libraries = await fetchMusicLibraries(client);
    const stages =
        countTracks(libraries) > SAMPLE_SIZE
            ? [fetchNamedTracks, fetchMostPlayedTracks, fetchRandomTracks]
            : [fetchRandomTracks];

    let sample: Track[] = [];
    for (const fetchTracks of stages) {
        throwIfCancelled(signal);
        const tracks = await fetchTracks({ client, libraries, prompt, signal });
        sample = removeDuplicates([...sample, ...tracks], track => track.id);
        if (sample.length >= SAMPLE_SIZE) {
            break;
        }
    }
    return sample.slice(0, SAMPLE_SIZE);
}
