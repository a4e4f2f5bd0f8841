import type { ReactNode, Ref } from 'react';
import type { FlexStyle, StyleProp, ViewStyle } from 'react-native';

// Each props type is a subset of the props of the library that implements it on the phone.

export interface ImageSource {
    uri: string;
    headers: Record<string, string>;
    cache: 'immutable' | 'cacheOnly';
}

export interface ImageSize {
    width: number;
    height: number;
}

export interface ImageProps {
    source: ImageSource;
    resizeMode: 'cover' | 'contain' | 'stretch';
    blurRadius?: number;
    style?: StyleProp<FlexStyle>;
    /** The size is in pixels. */
    onLoad?(event: { nativeEvent: ImageSize }): void;
    onError?(): void;
}

export interface BlurViewProps {
    blurType: 'dark' | 'light';
    blurAmount: number;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export interface WebViewProps {
    source: { uri: string };
    style?: StyleProp<ViewStyle>;
    onLoadEnd(): void;
    /** The page failed to load, returned an HTTP error or lost its process. */
    onError(): void;
    /** Called for each navigation and popup; false blocks it. */
    onShouldStartLoadWithRequest(request: { url: string }): boolean;
}

export interface VideoHandle {
    seek(positionSeconds: number): void;
    enterPictureInPicture(): void;
}

export interface VideoSource {
    uri: string;
    headers: Record<string, string>;
    type?: 'm3u8';
    /** Integer milliseconds. */
    startPosition: number;
}

/** Times in events are seconds. */
export interface VideoLoadEvent {
    duration: number;
    /** False when the player found a video track but decodes no frames from it. */
    hasVideoFrames: boolean;
    /** Null when the player does not list the file's audio tracks. */
    audioTrackCount: number | null;
    textTracks: { index: number; language?: string; title?: string }[];
}

export interface VideoProps {
    ref?: Ref<VideoHandle>;
    source: VideoSource;
    paused: boolean;
    rate: number;
    resizeMode: 'contain' | 'cover';
    /** Ordinal among the audio tracks of the stream being played. */
    selectedAudioTrack: { type: 'index'; value: number };
    selectedTextTrack: { type: 'disabled' } | { type: 'language' | 'title'; value: string };
    progressUpdateInterval: number;
    style?: StyleProp<ViewStyle>;
    onLoad(event: VideoLoadEvent): void;
    onProgress(event: { currentTime: number; playableDuration: number }): void;
    onBuffer(event: { isBuffering: boolean }): void;
    onEnd(): void;
    onError(): void;
    /** The system paused playback: a call, unplugged headphones or the picture-in-picture button. */
    onInterruption(): void;
    /** The picture-in-picture button resumed playback. */
    onResume?(): void;
    onPictureInPictureStatusChanged(event: { isActive: boolean }): void;
}
