import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
    BlurViewProps,
    ImageProps,
    VideoLoadEvent,
    VideoProps,
    WebViewProps,
} from '@/platform/components';

// Each fake renders a View that carries its props, so a test reads them and calls their handlers.

const INCLUDING_HIDDEN = { includeHiddenElements: true };

export function FakeImage(props: ImageProps): ReactNode {
    return <View testID="image" {...props} />;
}

export function FakeWebView(props: WebViewProps): ReactNode {
    return <View testID="web-view" {...props} />;
}

export function FakeBlurView({ style, children }: BlurViewProps): ReactNode {
    return <View style={style}>{children}</View>;
}

export function FakeVideo({ ref, ...props }: VideoProps): ReactNode {
    useImperativeHandle(ref, () => ({
        seek: currentTime => props.onProgress({ currentTime, playableDuration: currentTime }),
        enterPictureInPicture: () => props.onPictureInPictureStatusChanged({ isActive: true }),
    }));
    return <View testID="video" {...props} />;
}

export function getImageSources(): ImageProps['source'][] {
    return screen.queryAllByTestId('image', INCLUDING_HIDDEN).map(image => image.props.source);
}

export async function findVideoProps(): Promise<VideoProps> {
    // The test renderer does not type an element's props; these are `FakeVideo`'s.
    // Testing Library types the props of every element as a plain record.
    return (await screen.findByTestId('video', INCLUDING_HIDDEN)).props as VideoProps;
}

/** Waits for the video view, reports it loaded at its start position, and returns its props. */
export async function loadVideo(event: Partial<VideoLoadEvent> = {}): Promise<VideoProps> {
    const props = await findVideoProps();
    act(() =>
        props.onLoad({
            duration: 600,
            hasVideoFrames: true,
            audioTrackCount: null,
            textTracks: [],
            ...event,
        }),
    );
    await playVideoTo(props.source.startPosition);
    return props;
}

export async function playVideoTo(positionMs: number): Promise<void> {
    const { onProgress } = await findVideoProps();
    const currentTime = positionMs / 1000;
    act(() => onProgress({ currentTime, playableDuration: currentTime }));
}
