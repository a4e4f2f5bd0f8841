import type { MediaVersion } from '@/domain/mediaVersion';
import { createConditions } from '../../test/fixtures/createConditions';
import { DEVICE_PROFILES } from '../../test/fixtures/deviceProfiles';
import { createMediaVersion, createVideoFormat } from '../../test/fixtures/factories';
import { resolveSelection } from './resolveSelection';

const conditions = createConditions({
    capabilities: { ...DEVICE_PROFILES.iphone13, hdrFormats: [] },
});
const direct = createMediaVersion({ id: 'direct' });
const remuxed = createMediaVersion({ id: 'remuxed', container: 'mkv' });
const transcoded = createMediaVersion({
    id: 'transcoded',
    video: createVideoFormat({ codec: 'av1' }),
});
const dolbyVision = createMediaVersion({
    id: 'dolbyVision',
    video: createVideoFormat({ codec: 'hevc', hdr: 'dv5', baseLayerHdr: null }),
});

function resolveVersionId(versions: MediaVersion[], versionId?: string): string | undefined {
    return resolveSelection(versions, versionId, {}, conditions)?.version.id;
}

it('preselects the first version that plays directly', () => {
    expect(resolveVersionId([transcoded, remuxed, direct, { ...direct, id: 'later' }])).toBe(
        'direct',
    );
});

it('prefers a remux to a transcode', () => {
    expect(resolveVersionId([transcoded, remuxed])).toBe('remuxed');
});

it('prefers any other transcode to one of Dolby Vision 5', () => {
    expect(resolveVersionId([dolbyVision, transcoded])).toBe('transcoded');
});

it('keeps the version that the user chose', () => {
    expect(resolveVersionId([direct, transcoded], 'transcoded')).toBe('transcoded');
});

it('preselects again when the chosen version is gone', () => {
    expect(resolveVersionId([direct], 'deleted')).toBe('direct');
});

it('selects nothing for an item without a file', () => {
    expect(resolveVersionId([])).toBeUndefined();
});
