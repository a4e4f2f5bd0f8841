export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** `encodeURIComponent` throws on half of an emoji, which a length limit can leave behind. */
function replaceUnpairedSurrogates(text: string): string {
    return text.replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'));
}

/** Percent-encodes every reserved character, including the five that `encodeURIComponent` keeps. */
export function encodeUrlComponent(text: string): string {
    return encodeURIComponent(replaceUnpairedSurrogates(text)).replace(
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

/** Null, which omits the parameter, when there are no values. */
export function formatListParameter(values: (string | number)[] = []): string | null {
    return values.length > 0 ? values.join(',') : null;
}
