import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Returns the last `text` that did not change for 300 ms. Null takes effect at once. */
export function useDebouncedText(text: string | null): string | null {
    const [settledText, setSettledText] = useState<string | null>(null);
    if (text === null && settledText !== null) {
        setSettledText(null);
    }

    useEffect(() => {
        const timer = setTimeout(() => setSettledText(text), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text]);

    return settledText;
}
