import { DEMO_ITEMS } from './demoItems';
import type { DemoLyricLine } from './model';

export const LYRIC_INTERVAL_MS = 4000;

/** In synchronized lyrics, the line with index n starts at n × `LYRIC_INTERVAL_MS`. */
export const LYRIC_TEXTS = [
    'Doors swing open on a violet room',
    'Every window is about to bloom',
    'Hold your hands like petals to the light',
    'We were only seeds until tonight',
    '',
    'Rain is drumming on the glass above',
    'Nothing here is ever loud enough',
    'Turn around and let the colors run',
    'We can make a morning out of anyone',
    'Hands like petals, open wide',
    'Leave the winter coats outside',
    'Stay until the garden comes undone',
];

const SYNCHRONIZED_TITLES = [
    DEMO_ITEMS.synchronizedLyricsTrack.title,
    'Ultrabloom',
    'Maré Mansa',
    'Honey Static',
    'Ignition Glow',
    'Yarrow',
];

export function getLyrics(trackTitle: string): DemoLyricLine[] | null {
    if (SYNCHRONIZED_TITLES.includes(trackTitle)) {
        return LYRIC_TEXTS.map((text, index) => ({ text, startMs: index * LYRIC_INTERVAL_MS }));
    }
    if (trackTitle === DEMO_ITEMS.plainLyricsTrack.title) {
        return LYRIC_TEXTS.map(text => ({ text, startMs: null }));
    }
    return null;
}
