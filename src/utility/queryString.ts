export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

const UNPAIRED_SURROGATE = /\p{Surrogate}/gu;

/** Percent-encodes every reserved character, including the five that `encodeURIComponent` keeps. */
export function encodeUrlComponent(text: string): string {
    // encodeURIComponent throws on half of an emoji, which a length limit can leave behind.
    return encodeURIComponent(text.replace(UNPAIRED_SURROGATE, '\uFFFD')).replace(
        /[!'()*]/g,
        character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}

/** Returns `?name=value&…` without the null and undefined values, or an empty string. */
export function formatQueryString(parameters: QueryParameters): string {
    const pairs = Object.entries(parameters)
        .filter(([, value]) => value !== null && value !== undefined)
        .map(([name, value]) => `${encodeUrlComponent(name)}=${encodeUrlComponent(String(value))}`);
    return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
