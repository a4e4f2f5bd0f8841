import type { ItemDetail } from '@/domain/items';
import type { PlaybackDecision, StreamSource } from '@/domain/playback';
import { DEVICE_PROFILES } from '../../fixtures/deviceProfiles';
import { addCleanup } from '../../support/cleanup';
import type { GetContract } from '../Contract';
import { getElement, requireValue } from '../discoverItems';
import { findPlainMovie, openVideo } from '../playVideo';

const PARTIAL_CONTENT = 206;
/** Jellyfin encodes video at 64 kbit/s or more, whatever the limit. */
const MIN_BITRATE_KBPS = 180;

/** Sends no headers, since a player does not always pass them on. */
async function requestFirstBytes({ uri }: StreamSource): Promise<number> {
    const response = await fetch(uri, { headers: { Range: 'bytes=0-15' } });
    await response.arrayBuffer();
    return response.status;
}

async function requestPlaylist({ uri }: StreamSource): Promise<string> {
    return (await fetch(uri)).text();
}

export function describeVideoPlayback(getContract: GetContract): void {
    function findMkvMovie(): ItemDetail {
        const movie = getContract().movies.find(
            ({ versions: [version] }) =>
                version?.container === 'mkv' &&
                version.video?.codec === 'h264' &&
                version.audioTracks.length > 1,
        );
        return requireValue(movie, 'an H.264 movie in MKV with two audio tracks');
    }

    it('serves the original file with range support in direct play', async () => {
        const contract = getContract();

        const stream = await openVideo(contract, findPlainMovie(contract));

        expect(stream).toMatchObject({
            decision: { mode: 'direct' },
            output: { container: 'mp4', videoCodec: 'h264', audioCodec: 'aac' },
            session: { transcodeId: null },
            source: { isHls: false },
        });
        expect(await requestFirstBytes(stream.source)).toBe(PARTIAL_CONTENT);
    });

    it('converts an MKV to HLS for an iPhone, with the chosen audio', async () => {
        const movie = findMkvMovie();
        const audioTrack = getElement(getElement(movie.versions, 0).audioTracks, 1);
        const decision: PlaybackDecision = { mode: 'remux', reason: 'containerUnsupported' };
        const capabilities = DEVICE_PROFILES.iphone13;

        const stream = await openVideo(getContract(), movie, {
            decision,
            capabilities,
            audioTrack,
        });

        expect(stream).toMatchObject({
            output: { videoCodec: 'h264' },
            session: { audioTrackId: audioTrack.id },
            source: { isHls: true },
        });
        expect(await requestPlaylist(stream.source)).toMatch(/^#EXTM3U/);
    });

    it('copies the video into HLS when direct play is turned off', async () => {
        const contract = getContract();
        const decision: PlaybackDecision = { mode: 'remux', reason: 'directPlayDisabled' };

        const stream = await openVideo(contract, findPlainMovie(contract), { decision });

        expect(stream).toMatchObject({ decision, source: { isHls: true } });
    });

    it('transcodes to a bitrate within the limit', async () => {
        const contract = getContract();
        const movie = requireValue(
            contract.movies.find(
                ({ versions: [version] }) =>
                    version?.video?.hdr === 'none' && (version.bitrateKbps ?? 0) > MIN_BITRATE_KBPS,
            ),
            `an SDR movie above ${MIN_BITRATE_KBPS} kbit/s`,
        );
        const maxBitrateKbps = Math.floor((getElement(movie.versions, 0).bitrateKbps ?? 0) * 0.8);
        const decision: PlaybackDecision = { mode: 'transcode', reason: 'bitrateAboveLimit' };

        const stream = await openVideo(contract, movie, { decision, maxBitrateKbps });

        expect(stream.decision).toEqual(decision);
        expect(stream.output.bitrateKbps).toBeLessThanOrEqual(maxBitrateKbps);
        expect(await requestPlaylist(stream.source)).toMatch(/^#EXTM3U/);
    });

    it('transcodes a playable file after direct play has failed', async () => {
        const contract = getContract();
        const decision: PlaybackDecision = { mode: 'transcode', reason: 'directPlayFailed' };

        const stream = await openVideo(contract, findPlainMovie(contract), { decision });

        expect(stream).toMatchObject({
            decision,
            session: { mode: 'transcode', transcodeId: expect.any(String) },
            source: { isHls: true },
        });
    });

    it('returns the cues of every subtitle that it can fetch', async () => {
        const { client, movies, seasonEpisodes } = getContract();
        const episode = await client.library.getDetail(getElement(seasonEpisodes.flat(), 0).id);
        const { signal } = new AbortController();
        const { item, versions } = requireValue(
            [...movies, episode].find(({ versions: [version] }) =>
                version?.subtitleTracks.some(track => client.playback.canFetchSubtitle(track)),
            ),
            'a video with a text subtitle',
        );
        const version = getElement(versions, 0);

        const texts = await Promise.all(
            version.subtitleTracks
                .filter(track => client.playback.canFetchSubtitle(track))
                .map(track => client.playback.getSubtitleText(item.id, version, track, signal)),
        );

        texts.forEach(text => expect(text).toMatch(/-->|Dialogue:/));
    });

    it('lists markers by start time, within the episode', async () => {
        const { client, seasonEpisodes } = getContract();
        const { id, progress } = getElement(seasonEpisodes.flat(), 0);

        const markers = await client.playback.getMarkers(id);

        const times = markers.flatMap(({ startMs, endMs }) => [startMs, endMs]);
        const bounds = [0, ...times, progress.durationMs];
        expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
    });

    it('serves the preview image of every version that has previews', async () => {
        const { client, movies } = getContract();
        const sources = movies.flatMap(({ item, versions }) =>
            versions
                .filter(({ previewThumbnails }) => previewThumbnails !== null)
                .map(version => client.playback.getPreviewImageSource(item.id, version, 0)),
        );

        const responses = await Promise.all(
            sources.map(({ uri, headers }) => fetch(uri, { headers })),
        );

        const contentTypes = responses.map(({ headers }) => headers.get('Content-Type'));
        expect(contentTypes).toEqual(sources.map(() => 'image/jpeg'));
    });
}

export function describeAudioPlayback(getContract: GetContract): void {
    it('serves the original bytes with range support', async () => {
        const { client, tracks } = getContract();

        const stream = await client.playback.openAudioStream(getElement(tracks, 0), 'original');

        expect(stream).toMatchObject({ convertedCodec: null, session: { mode: 'direct' } });
        expect(await requestFirstBytes(stream.source)).toBe(PARTIAL_CONTENT);
    });

    it('converts a track on request', async () => {
        const { client, tracks } = getContract();

        const stream = await client.playback.openAudioStream(getElement(tracks, 0), 'converted');

        addCleanup(() => client.playback.closeStream(stream.session));
        expect(stream).toMatchObject({
            convertedCodec: expect.any(String),
            session: { mediaType: 'audio', mode: 'transcode' },
        });
        expect(await requestFirstBytes(stream.source)).toBeLessThan(300);
    });
}
