import { VIDEO_DURATION_MS } from './clips';
import { getCyclicElement } from './getCyclicElement';
import type { DemoLanguage } from './model';

const CUE_INTERVAL_MS = 5000;
const CUE_DURATION_MS = 4800;
const TOP_CUE_INDEX = 3;

/** Each list repeats through the clip. The third cue is in italics and the fourth at the top. */
export const SUBTITLE_TEXTS: Record<DemoLanguage['tag'], string[]> = {
    en: [
        'Did you leave that light on?',
        'It has been on since 1958.',
        '<i>Some guests never check out.</i>',
        'NO VACANCY',
        '- Then who pays the bill?\n- Nobody has ever asked.',
        'We should go back inside.',
    ],
    es: [
        '¿Dejaste esa luz encendida?',
        'Lleva encendida desde 1958.',
        '<i>Algunos huéspedes nunca se van.</i>',
        'COMPLETO',
        '- ¿Y quién paga la cuenta?\n- Nadie lo ha preguntado.',
        'Deberíamos volver adentro.',
    ],
    fr: [
        'Tu as laissé la lumière allumée ?',
        'Elle est allumée depuis 1958.',
        '<i>Certains clients ne partent jamais.</i>',
        'COMPLET',
        '- Alors qui paie la note ?\n- Personne ne l’a demandé.',
        'On devrait rentrer.',
    ],
};

function createCues(tag: DemoLanguage['tag']): { timing: string; text: string; isTop: boolean }[] {
    const texts = SUBTITLE_TEXTS[tag];
    return Array.from({ length: VIDEO_DURATION_MS / CUE_INTERVAL_MS }, (_, index) => {
        const startMs = index * CUE_INTERVAL_MS;
        return {
            timing: `${formatTimestamp(startMs)} --> ${formatTimestamp(startMs + CUE_DURATION_MS)}`,
            text: getCyclicElement(texts, index),
            isTop: index % texts.length === TOP_CUE_INDEX,
        };
    });
}

/** HH:MM:SS.mmm */
function formatTimestamp(timeMs: number): string {
    return new Date(timeMs).toISOString().slice(11, 23);
}

export function createWebVttText(tag: DemoLanguage['tag']): string {
    const blocks = createCues(tag).map(
        ({ timing, text, isTop }) => `${timing}${isTop ? ' line:20%' : ''}\n${text}\n`,
    );
    return ['WEBVTT\n', ...blocks].join('\n');
}

export function createSrtText(tag: DemoLanguage['tag']): string {
    const blocks = createCues(tag).map(({ timing, text, isTop }, index) => {
        const positionTag = isTop ? '{\\an8}' : '';
        return `${index + 1}\n${timing.replaceAll('.', ',')}\n${positionTag}${text}\n`;
    });
    return blocks.join('\n');
}
