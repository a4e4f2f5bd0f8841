import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { THEMES } from '@/theme';
import { ReduceMotionProvider } from './ReduceMotionProvider';
import { Touchable } from './Touchable';

const UNSCALED = { transform: [{ scale: 1 }] };

/** Returns a function that changes the system's setting. */
function renderCard(): (isEnabled: boolean) => void {
    // Reanimated warns in development whenever its launch value is overridden.
    jest.spyOn(console, 'warn').mockImplementation();
    const addListener = jest.spyOn(AccessibilityInfo, 'addEventListener');
    render(
        <ThemeProvider theme={THEMES.light}>
            <ReduceMotionProvider>
                <Touchable feedback="scale" aria-label="Card" />
            </ReduceMotionProvider>
        </ThemeProvider>,
    );
    const listener: CallableFunction = addListener.mock.lastCall![1];
    return isEnabled => act(() => listener(isEnabled));
}

it('stops scaling cards when Reduce Motion is turned on', () => {
    const setReduceMotion = renderCard();

    setReduceMotion(true);

    expect(screen.getByRole('button')).not.toHaveStyle(UNSCALED);
});

it('scales cards again when Reduce Motion is turned off', () => {
    const setReduceMotion = renderCard();
    setReduceMotion(true);

    setReduceMotion(false);

    expect(screen.getByRole('button')).toHaveStyle(UNSCALED);
});
