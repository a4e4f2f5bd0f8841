import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface DecoderReport {
    /** Android's name for the format, such as `video/hevc`, on both platforms. */
    mimeType: string;
    isHardware: boolean;
    /** `MediaCodecInfo.CodecProfileLevel` constants; empty on iOS. */
    profiles: number[];
    /** The remaining values are 0 where they do not apply or are not reported. */
    maxWidth: number;
    maxHeight: number;
    maxChannelCount: number;
}

export interface CapabilityReport {
    decoders: DecoderReport[];
    /** Any of `hdr10`, `hdr10plus`, `hlg` and `dolbyVision`. */
    displayHdrTypes: string[];
}

export interface Spec extends TurboModule {
    getReport(): Promise<CapabilityReport>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoyerDeviceCapabilities');
