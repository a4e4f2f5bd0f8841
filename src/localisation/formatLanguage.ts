import { LANGUAGE_CODES } from './en/languages';
import { t } from './index';

const NAMES_BY_CODE = new Map(
    Object.entries(LANGUAGE_CODES).flatMap(([name, codes]) => codes.map(code => [code, name])),
);

/** Names an ISO 639 code, ignoring a region such as "-BR". An unlisted code is shown in capitals. */
export function formatLanguage(code: string | null): string {
    if (code === null) {
        return t('common.unknownLanguage');
    }
    const baseCode = code.toLowerCase().replace(/[-_].*/, '');
    return NAMES_BY_CODE.get(baseCode) ?? code.toUpperCase();
}
