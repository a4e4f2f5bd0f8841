// Replaces react-native-video's view: jest.mock('react-native-video', () => jest.requireActual(this file)).
import { screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import type { ReactVideoProps } from 'react-native-video';

export { BufferingStrategyType, SelectedTrackType } from 'react-native-video/lib/types/video';

export interface CommandSource {
    uri: string;
    startPosition?: number;
}

export const videoCommands = {
    setSource: jest.fn<void, [CommandSource]>(),
    pause: jest.fn(),
    resume: jest.fn(),
    seek: jest.fn<void, [number]>(),
    enterPictureInPicture: jest.fn(),
};

export default function FakeVideo({ ref }: { ref: Ref<typeof videoCommands> }): ReactNode {
    useImperativeHandle(ref, () => videoCommands, []);
    return null;
}

export function getVideoProps(): ReactVideoProps {
    return screen.UNSAFE_getByType(FakeVideo).props;
}

/** Calls an event prop of the mounted view with the fields of the event that the test needs. */
export function emitViewEvent(name: keyof ReactVideoProps, event?: object): void {
    screen.UNSAFE_getByType(FakeVideo).props[name](event);
}
