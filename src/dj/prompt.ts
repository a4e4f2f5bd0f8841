import { normalizeText } from '@/utility/normalizeText';
import { RELAY_LIMITS } from './relayApi';
import { truncateText } from './truncateText';

const MAX_NAME_LENGTH = 40;
const CLAUSE_END = /[,.;:!?](\s|$)|\s[-–—]\s/;

export function normalizePrompt(text: string): string {
    return truncateText(normalizeText(text), RELAY_LIMITS.maxPromptLength);
}

export function isPromptValid(text: string): boolean {
    return [...normalizePrompt(text)].length >= RELAY_LIMITS.minPromptLength;
}

function truncateAtWord(text: string, maxLength: number): string {
    const spaceIndex = text.lastIndexOf(' ', maxLength);
    return truncateText(text, text.length > maxLength && spaceIndex > 0 ? spaceIndex : maxLength);
}

/** The prompt's first clause: "rainy Sunday, cooking slowly" gives "Rainy Sunday". */
export function createPlaylistName(prompt: string): string {
    const [clause = ''] = prompt.split(CLAUSE_END);
    const [initial = '', ...rest] = truncateAtWord(
        isPromptValid(clause) ? clause : prompt,
        MAX_NAME_LENGTH,
    );
    return initial.toUpperCase() + rest.join('');
}
