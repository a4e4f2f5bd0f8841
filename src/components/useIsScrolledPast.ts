import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScreenScrollY } from './ScreenContext';

/** Renders again only when the screen's scroll position crosses `offset`. */
export function useIsScrolledPast(offset: number): boolean {
    const scrollY = useScreenScrollY();
    const [isScrolledPast, setIsScrolledPast] = useState(false);

    useAnimatedReaction(
        () => scrollY.get() > offset,
        (current, previous) => {
            if (current !== previous) {
                scheduleOnRN(setIsScrolledPast, current);
            }
        },
    );

    return isScrolledPast;
}
