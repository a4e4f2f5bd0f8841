import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedText } from './useDebouncedText';

function renderDebouncedText() {
    const { result, rerender } = renderHook(
        ({ text }: { text: string | null }) => useDebouncedText(text),
        { initialProps: { text: null } },
    );
    function typeText(text: string | null, elapsedMs: number): void {
        rerender({ text });
        act(() => jest.advanceTimersByTime(elapsedMs));
    }
    return { result, typeText };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('returns text that has not changed for 300 ms', () => {
    const { result, typeText } = renderDebouncedText();

    typeText('am', 300);

    expect(result.current).toBe('am');
});

it('restarts the delay on each change', () => {
    const { result, typeText } = renderDebouncedText();

    typeText('am', 299);
    typeText('amo', 299);

    expect(result.current).toBeNull();
});

it('returns null as soon as the text is cleared', () => {
    const { result, typeText } = renderDebouncedText();
    typeText('am', 300);

    typeText(null, 0);

    expect(result.current).toBeNull();
});
