import { clear, createStore, get, set } from 'idb-keyval';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageProps, ImageSource } from '@/platform/components';

const OBJECT_FITS = { cover: 'cover', contain: 'contain', stretch: 'fill' } as const;

const imageStore = createStore('foyer-images', 'images');

export function clearImageCache(): Promise<void> {
    return clear(imageStore);
}

/** An `<img>` cannot send headers or read from a cache only, as the phone's image view does. */
async function loadImage({ uri, headers, cache }: ImageSource): Promise<Blob> {
    const cachedImage = await get<Blob>(uri, imageStore);
    if (cachedImage) {
        return cachedImage;
    }
    if (cache === 'cacheOnly') {
        throw new Error(`The image ${uri} is not cached`);
    }
    const response = await fetch(uri, { headers });
    if (!response.ok) {
        throw new Error(`The image ${uri} returned status ${response.status}`);
    }
    const image = await response.blob();
    void set(uri, image, imageStore);
    return image;
}

export function BrowserImage({
    source,
    resizeMode,
    blurRadius,
    style,
    onLoad,
    onError,
}: ImageProps): ReactNode {
    const [objectUrl, setObjectUrl] = useState<string>();
    const loadCurrentImage = useEffectEvent(() => loadImage(source));
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
        let isCurrent = true;
        loadCurrentImage().then(
            image => isCurrent && setObjectUrl(URL.createObjectURL(image)),
            () => isCurrent && reportError(),
        );
        return () => {
            isCurrent = false;
        };
    }, [source.uri, source.cache]);

    useEffect(() => () => void (objectUrl && URL.revokeObjectURL(objectUrl)), [objectUrl]);

    return (
        <View
            testID={objectUrl ? undefined : 'pending-image'}
            style={[{ overflow: 'hidden' }, style]}
        >
            {objectUrl && (
                <img
                    alt=""
                    src={objectUrl}
                    draggable={false}
                    onLoad={({ currentTarget: { naturalWidth, naturalHeight } }) =>
                        onLoad?.({ nativeEvent: { width: naturalWidth, height: naturalHeight } })
                    }
                    onError={() => onError?.()}
                    style={{
                        position: 'absolute',
                        width: '100%',
                        height: '100%',
                        objectFit: OBJECT_FITS[resizeMode],
                        filter: blurRadius ? `blur(${blurRadius}px)` : undefined,
                    }}
                />
            )}
        </View>
    );
}
