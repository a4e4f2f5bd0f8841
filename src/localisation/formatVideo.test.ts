import {
    createAudioTrack,
    createMediaVersion,
    createVideoFormat,
} from '../../test/fixtures/factories';
import { formatResolution, formatVersionName, getVideoBadges } from './formatVideo';

describe('formatResolution', () => {
    it.each([
        [3840, 2160, '4K'],
        [3840, 1600, '4K'],
        [1920, 800, '1080p'],
        [1440, 1080, '1080p'],
        [1280, 536, '720p'],
        [720, 576, 'SD'],
        [null, null, null],
    ])('names %s × %s "%s"', (width, height, expected) => {
        expect(formatResolution({ width, height })).toBe(expected);
    });
});

describe('formatVersionName', () => {
    it('gives the resolution and the codec', () => {
        expect(formatVersionName(createMediaVersion())).toBe('1080p H.264');
    });

    it('gives the container when the server has not analyzed the video', () => {
        expect(formatVersionName(createMediaVersion({ video: null }))).toBe('MP4');
    });
});

describe('getVideoBadges', () => {
    it('lists the resolution, HDR format, codec and widest channel layout', () => {
        const version = createMediaVersion({
            video: createVideoFormat({ width: 3840, codec: 'hevc', hdr: 'hdr10plus' }),
            audioTracks: [
                createAudioTrack({ channelCount: 2 }),
                createAudioTrack({ channelCount: 6 }),
            ],
        });

        expect(getVideoBadges(version)).toEqual(['4K', 'HDR10+', 'HEVC', '5.1']);
    });

    it('has no badge for SDR or stereo', () => {
        expect(getVideoBadges(createMediaVersion())).toEqual(['1080p', 'H.264']);
    });
});
