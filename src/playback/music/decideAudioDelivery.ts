import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { AudioFile } from '@/domain/items';

/** The connection and the video quality cap play no part: a decodable file is never converted. */
export function decideAudioDelivery(
    file: AudioFile,
    { musicFormats }: DeviceCapabilities,
): 'original' | 'converted' {
    const isDecodable = musicFormats.some(
        ({ container, codec }) => container === file.container && codec === file.codec,
    );
    return isDecodable ? 'original' : 'converted';
}
