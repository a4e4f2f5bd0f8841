import { getNowPlayingState, nativeMediaSession } from '../fakes/fakeNativeModules';
import { createTracks, playAlbum } from '../support/setUpMusicController';
import { createBackgroundAndroid, TRACK_DURATION_MS } from '../fakes/createBackgroundAndroid';
import { videoCommands } from '../fakes/fakeVideoLibrary';
import { setUpAudioPlayer } from '../support/setUpAudioPlayer';

jest.mock('react-native-video', () => jest.requireActual('../fakes/fakeVideoLibrary'));

async function playInBackground(trackIndexes = [0, 1, 2]) {
    const android = createBackgroundAndroid();
    const { audioPlayer } = setUpAudioPlayer('android');
    const album = createTracks(3).map(track => ({
        ...track,
        durationMs: TRACK_DURATION_MS,
        posterPath: null,
    }));
    const tracks = trackIndexes.map(index => album[index]!);
    return { android, ...(await playAlbum({ audioPlayer, tracks })) };
}

function getTrackUri(trackNumber: number, baseUrl = 'fake://home'): string {
    return `${baseUrl}/track-${trackNumber}/original`;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on Android in the background', () => {
    it('plays an album through', async () => {
        const { android } = await playInBackground();

        await android.runForSeconds(30);

        expect(android.completedUris).toEqual([getTrackUri(1), getTrackUri(2), getTrackUri(3)]);
    });

    it('reports each track to the server', async () => {
        const { android, reports } = await playInBackground([0, 1]);

        await android.runForSeconds(30);

        expect(reports).toEqual([
            'start track-1',
            'stop track-1 5000',
            'start track-2',
            'stop track-2 5000',
        ]);
    });

    it('keeps the foreground service until the last track has ended', async () => {
        const { android } = await playInBackground();
        nativeMediaSession.endSession.mockClear();

        await android.runForSeconds(30);

        const states = nativeMediaSession.setNowPlayingState.mock.calls.map(([state]) => state);
        expect(states.filter(state => state.isPaused)).toEqual([]);
        expect(nativeMediaSession.endSession).toHaveBeenCalledTimes(1);
    });

    it('plays the same track twice in a row', async () => {
        const { android } = await playInBackground([0, 0]);

        await android.runForSeconds(30);

        expect(android.completedUris).toEqual([getTrackUri(1), getTrackUri(1)]);
    });

    it('skips to the next track from the lock screen', async () => {
        const { android } = await playInBackground();
        await android.runForSeconds(3);

        nativeMediaSession.onCommand.emit({ name: 'next', positionMs: 0 });
        await android.runForSeconds(3);

        expect(getNowPlayingState()).toMatchObject({ title: 'Track 2', isPaused: false });
    });

    it('waits for the end of a call', async () => {
        const { android } = await playInBackground([0]);
        await android.runForSeconds(3);
        nativeMediaSession.onInterruption.emit({ type: 'transient' });
        await android.runForSeconds(60);
        expect(android.completedUris).toEqual([]);

        nativeMediaSession.onInterruption.emit({ type: 'ended' });
        await android.runForSeconds(10);

        expect(android.completedUris).toEqual([getTrackUri(1)]);
    });

    it('continues from another URL at the same position after a stall', async () => {
        const { android, server } = await playInBackground([0]);
        await android.runForSeconds(4);

        android.isUnresponsive = uri => uri.startsWith('fake://home');
        server.baseUrl = 'fake://remote';
        await android.runForSeconds(30);

        const uri = getTrackUri(1, 'fake://remote');
        expect(videoCommands.setSource).toHaveBeenCalledWith(
            expect.objectContaining({ uri, startPosition: 2000 }),
        );
        expect(android.completedUris).toEqual([uri]);
    });
});
