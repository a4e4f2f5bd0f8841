import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DarkTheme } from './DarkTheme';
import { SeekBar } from './SeekBar';

function renderSeekBar(positionMs: number): jest.Mock {
    const onSeek = jest.fn();
    render(
        <GestureHandlerRootView>
            <DarkTheme>
                <SeekBar
                    label="Position"
                    positionMs={positionMs}
                    durationMs={100_000}
                    onSeek={onSeek}
                />
            </DarkTheme>
        </GestureHandlerRootView>,
    );
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });
    return onSeek;
}

function dragTo(x: number, finalState: State): void {
    act(() =>
        fireGestureHandler(getByGestureTestId('seek-drag'), [
            { state: State.BEGAN, x: 0 },
            { state: State.ACTIVE, x: 10 },
            { state: State.ACTIVE, x },
            { state: finalState, x },
        ]),
    );
}

it('tells a screen reader the position and the duration', () => {
    renderSeekBar(65_000);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '1:05 of 1:40' });
});

it.each([
    ['increment', 50_000, 60_000],
    ['increment', 95_000, 100_000],
    ['decrement', 4_000, 0],
])('seeks on %s from %d to %d', (actionName, positionMs, expectedMs) => {
    const onSeek = renderSeekBar(positionMs);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onSeek.mock.calls).toEqual([[expectedMs]]);
});

it('seeks once, where a drag ends', () => {
    const onSeek = renderSeekBar(0);

    dragTo(150, State.END);

    expect(onSeek.mock.calls).toEqual([[75_000]]);
});

it('does not seek when the system cancels a drag', () => {
    const onSeek = renderSeekBar(0);

    dragTo(150, State.CANCELLED);

    expect(onSeek).not.toHaveBeenCalled();
});
