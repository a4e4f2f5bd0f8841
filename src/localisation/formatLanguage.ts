import { getLanguageName } from '@/utility/languages';
import { t } from './index';

/** Names an ISO 639 code, ignoring a region such as "-BR". An unlisted code is shown in capitals. */
export function formatLanguage(code: string | null): string {
    return code === null ? t('common.unknownLanguage') : getLanguageName(code);
}
