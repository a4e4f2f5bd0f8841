import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SLIDE_SPRING, type SlideControls } from './useSlideTransition';

const DRAG_THRESHOLD = 10;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;

/** Now Playing follows a downward drag that starts here, and closes after a long or fast one. */
export function DismissArea({
    slide: { offsetY, dismiss },
    ...viewProps
}: ViewProps & { slide: SlideControls }): ReactNode {
    const drag = usePanGesture({
        activeOffsetY: DRAG_THRESHOLD,
        onUpdate: event => offsetY.set(Math.max(event.translationY, 0)),
        onDeactivate: event => {
            if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
                scheduleOnRN(dismiss);
            } else {
                offsetY.set(withSpring(0, SLIDE_SPRING));
            }
        },
    });

    return (
        <GestureDetector gesture={drag}>
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}
