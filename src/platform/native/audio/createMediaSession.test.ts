import { getNowPlayingState, nativeMediaSession } from '../../../../test/fakes/fakeNativeModules';
import axios from 'axios';
import { waitUntil } from '../../../../test/support/waitUntil';
import type { NowPlayingInfo, RemoteCommand } from '../../audio';
import type { ImageSource } from '../../components';
import type { Interruption } from '../specs/NativeMediaSession';
import { createMediaSession } from './createMediaSession';

const INFO: NowPlayingInfo = {
    title: 'Isobar',
    artist: 'Nils',
    album: null,
    artwork: null,
    durationMs: 60_000,
};
const ARTWORK: ImageSource = {
    uri: 'http://127.0.0.1/cover',
    headers: { Authorization: 'token' },
    cache: 'immutable',
};

function startSession({ isPaused = false } = {}) {
    const status = { positionMs: 5000, isPaused, isBuffering: false };
    const commands: RemoteCommand[] = [];
    const session = createMediaSession();
    session.setDelegate({
        getStatus: () => status,
        handleCommand(command) {
            commands.push(command);
            status.isPaused = command.name === 'pause';
        },
    });
    session.setInfo(INFO);
    session.startMusic();
    return { session, commands };
}

function emitInterruptions(types: Interruption['type'][]): void {
    types.forEach(type => nativeMediaSession.onInterruption.emit({ type }));
}

it('publishes the track with the status of the player', () => {
    startSession();

    expect(getNowPlayingState()).toEqual({
        title: 'Isobar',
        artist: 'Nils',
        album: '',
        durationMs: 60_000,
        positionMs: 5000,
        isPaused: false,
        isBuffering: false,
    });
});

describe('commands', () => {
    it.each([
        [true, 'play'],
        [false, 'pause'],
    ])('maps a toggle with isPaused %s to %s', (isPaused, name) => {
        const { commands } = startSession({ isPaused });

        nativeMediaSession.onCommand.emit({ name: 'toggle', positionMs: 0 });

        expect(commands).toEqual([{ name }]);
    });

    it('forwards the position of a seek', () => {
        const { commands } = startSession();

        nativeMediaSession.onCommand.emit({ name: 'seek', positionMs: 9000 });

        expect(commands).toEqual([{ name: 'seek', positionMs: 9000 }]);
    });
});

describe('interruptions', () => {
    it.each<[string, Interruption['type'][], string[]]>([
        ['resumes after a call', ['transient', 'ended'], ['pause', 'play']],
        [
            'resumes after a call that is reported twice',
            ['transient', 'transient', 'ended'],
            ['pause', 'play'],
        ],
        ['stays paused after unplugging', ['permanent', 'ended'], ['pause']],
        [
            'stays paused after unplugging during a call',
            ['transient', 'permanent', 'ended'],
            ['pause'],
        ],
    ])('%s', (_name, types, expectedNames) => {
        const { commands } = startSession();

        emitInterruptions(types);

        expect(commands.map(command => command.name)).toEqual(expectedNames);
    });

    it('does not start music that was paused before a call', () => {
        const { commands } = startSession({ isPaused: true });

        emitInterruptions(['transient', 'ended']);

        expect(commands).toEqual([]);
    });

    it('does not resume music over a video that started during a call', () => {
        const { session, commands } = startSession();
        emitInterruptions(['transient']);
        session.startVideo(jest.fn());

        emitInterruptions(['ended']);

        expect(commands).toEqual([{ name: 'pause' }]);
    });
});

describe('artwork', () => {
    const getImage = jest.spyOn(axios, 'get');

    beforeEach(() => getImage.mockResolvedValue({ data: Uint8Array.from([255, 216, 255]).buffer }));

    it('passes the image as bytes', async () => {
        startSession().session.setInfo({ ...INFO, artwork: ARTWORK });

        await waitUntil(() =>
            expect(nativeMediaSession.setArtwork).toHaveBeenLastCalledWith('/9j/'),
        );
    });

    it('requests the image of an album once', () => {
        const { session } = startSession();

        session.setInfo({ ...INFO, artwork: ARTWORK });
        session.setInfo({ ...INFO, title: 'Cold Front', artwork: ARTWORK });

        expect(getImage).toHaveBeenCalledTimes(1);
    });

    it('does not request an image from an unverified address', () => {
        startSession().session.setInfo({ ...INFO, artwork: { ...ARTWORK, cache: 'cacheOnly' } });

        expect(getImage).not.toHaveBeenCalled();
    });

    it('discards an image that arrives after the track has changed', async () => {
        const { session } = startSession();
        session.setInfo({ ...INFO, artwork: ARTWORK });
        getImage.mockResolvedValue({ data: Uint8Array.from([0]).buffer });

        session.setInfo({ ...INFO, artwork: { ...ARTWORK, uri: 'http://127.0.0.1/next' } });

        await waitUntil(() => expect(nativeMediaSession.setArtwork).toHaveBeenCalledWith('AA=='));
        expect(nativeMediaSession.setArtwork).not.toHaveBeenCalledWith('/9j/');
    });
});
