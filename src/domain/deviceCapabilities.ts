import type { HdrFormat } from './mediaVersion';

export interface VideoDecoder {
    codec: string;
    maxBitDepth: number;
    maxWidth: number;
    maxHeight: number;
    /** The MP4 sample entries that the player accepts; null accepts all. */
    codecTags: string[] | null;
}

export interface AudioDecoder {
    codec: string;
    maxChannelCount: number;
}

export interface MusicFormat {
    container: string;
    codec: string;
}

/** What the device's player handles. Names are spelled as in `mediaVersion.ts`. */
export interface DeviceCapabilities {
    videoContainers: string[];
    videoDecoders: VideoDecoder[];
    supportsInterlacedVideo: boolean;
    /** HDR formats that are both decoded and displayed correctly; never `none`. */
    hdrFormats: HdrFormat[];
    /** Decoders for the audio of a video. */
    audioDecoders: AudioDecoder[];
    /** Codecs sent undecoded to a receiver. Phones report none. */
    passthroughAudioCodecs: string[];
    /** Text subtitle codecs that the player itself can show from a directly played file. */
    embeddedSubtitleCodecs: string[];
    musicFormats: MusicFormat[];
}
