import { useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import type { ImagePath } from '@/domain/items';
import type { ImageProps, ImageSize, ImageSource } from '@/platform/components';
import { usePlatform } from '@/platform/PlatformContext';
import { DURATION_MS } from '@/theme/motion';
import { useRequiredContext } from '@/utility/useRequiredContext';
import { ImageSourceContext } from './ImageSourceContext';

interface ImageOptions {
    path: ImagePath;
    resizeMode?: ImageProps['resizeMode'];
    blurRadius?: number;
    fadeDurationMs?: number;
    /** Shown when the image fails to load. */
    fallback?: ReactNode;
    onLoad?(size: ImageSize): void;
}

function ImageRequest({
    path,
    widthPx,
    resizeMode = 'cover',
    blurRadius,
    fadeDurationMs = DURATION_MS.fade,
    fallback = null,
    onLoad,
}: ImageOptions & { widthPx: number }): ReactNode {
    const { Image } = usePlatform();
    const getImageSource = useRequiredContext(ImageSourceContext, 'ImageSourceContext');
    const latestSource = useMemo(
        () => getImageSource(path, widthPx),
        [getImageSource, path, widthPx],
    );
    const [loadedSource, setLoadedSource] = useState<ImageSource | null>(null);
    const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
    const opacity = useSharedValue(0);
    const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    // A connection change must not reload a loaded image, but it gives a failed one a new source.
    const source = loadedSource ?? latestSource;
    if (source === failedSource) {
        return fallback;
    }

    function handleLoad({ nativeEvent }: { nativeEvent: ImageSize }): void {
        setLoadedSource(source);
        opacity.set(withTiming(1, { duration: fadeDurationMs, reduceMotion: ReduceMotion.Never }));
        onLoad?.(nativeEvent);
    }

    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
            <Image
                key={`${source.cache}:${source.uri}`}
                source={source}
                resizeMode={resizeMode}
                blurRadius={blurRadius}
                style={StyleSheet.absoluteFill}
                onLoad={handleLoad}
                onError={() => setFailedSource(source)}
            />
        </Animated.View>
    );
}

/** Fills its parent with an image of the active server, requested for `width` points. */
export function ServerImage({ width, ...options }: ImageOptions & { width: number }): ReactNode {
    // The client rounds this up to one of a few widths, which the image caches then share.
    const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);

    // The key resets the load state when a list recycles the cell for another item.
    return <ImageRequest key={`${widthPx}:${options.path}`} widthPx={widthPx} {...options} />;
}
