import { mapDecision } from './mapDecision';

function createConversion(videoDecision: string): Record<string, unknown> {
    const Part = [{ decision: 'transcode', Stream: [{ streamType: 1, decision: videoDecision }] }];
    return {
        generalDecisionCode: 1001,
        directPlayDecisionCode: 3000,
        Metadata: [{ Media: [{ container: 'mpegts', videoCodec: 'h264', height: '720', Part }] }],
    };
}

describe('mapDecision', () => {
    it('accepts direct play when mdeDecisionCode is the only code', () => {
        expect(mapDecision({ mdeDecisionCode: '1000' }).mode).toBe('direct');
    });

    it('reports a conversion that copies the video as a remux', () => {
        expect(mapDecision(createConversion('copy')).mode).toBe('remux');
    });

    it('describes the output of a transcode', () => {
        expect(mapDecision(createConversion('transcode'))).toMatchObject({
            mode: 'transcode',
            output: { container: 'ts', videoCodec: 'h264', height: 720 },
        });
    });

    it.each([
        [{ generalDecisionCode: 2013 }, 'remotePlaybackNotEntitled'],
        [
            { generalDecisionCode: 2011, generalDecisionText: 'Needs a Remote Watch Pass.' },
            'remotePlaybackNotEntitled',
        ],
        [
            {
                generalDecisionCode: 2000,
                transcodeDecisionText: 'DoVi (Profile 5) is unsupported.',
            },
            'dolbyVisionRefused',
        ],
        [{ generalDecisionCode: 2000, transcodeDecisionCode: 4004 }, 'conversionForbidden'],
        [{ generalDecisionCode: 2000, transcodeDecisionCode: 4005 }, 'playbackRefused'],
        [{ generalDecisionCode: 2999, directPlayDecisionCode: 1000 }, 'playbackRefused'],
        [{}, 'invalidResponse'],
    ])('refuses %j as %s', (container, kind) => {
        expect(mapDecision(container)).toMatchObject({ mode: 'refused', error: { kind } });
    });
});
