import type { CapabilityReport, DecoderReport } from '../specs/NativeDeviceCapabilities';

const FULL_HD_DECODER = {
    isHardware: true,
    profiles: [],
    maxWidth: 1920,
    maxHeight: 1088,
    maxChannelCount: 2,
};

/** Formats that Android requires of every phone. iOS ignores all but the video entries. */
const BASELINE_MIME_TYPES = ['video/avc', 'audio/mp4a-latm', 'audio/mpeg', 'audio/raw'];

/** The first model generation with each decoder: `iPhone9` is the iPhone 7, `iPhone16` the 15 Pro. */
const FIRST_APPLE_GENERATIONS: Record<string, Record<string, number>> = {
    iPhone: { 'video/hevc': 9, 'video/av01': 16 },
    iPad: { 'video/hevc': 7, 'video/av01': 17 },
};

function getAppleMimeTypes(modelId: string): string[] {
    const [, family = '', generation] = /^(iPhone|iPad)(\d+),\d+$/.exec(modelId) ?? [];
    return Object.entries(FIRST_APPLE_GENERATIONS[family] ?? {})
        .filter(([, firstGeneration]) => Number(generation) >= firstGeneration)
        .map(([mimeType]) => mimeType);
}

/** What the model is certain to decode, in SDR, for when the native query fails. */
export function createFallbackReport(modelId: string): CapabilityReport {
    const decoders = [...BASELINE_MIME_TYPES, ...getAppleMimeTypes(modelId)].map(
        (mimeType): DecoderReport => ({ ...FULL_HD_DECODER, mimeType }),
    );
    return { decoders, displayHdrTypes: [] };
}
