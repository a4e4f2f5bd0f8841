import type { MediaItem, SearchGroup } from '@/domain/items';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';

export interface SearchResults {
    /** A group keeps the previous search's items until its own response arrives. */
    itemsByGroup: Map<SearchGroup, MediaItem[]>;
    /** True until every group has settled. */
    isLoading: boolean;
    /** The failure of any group. */
    errorKind: MediaServerErrorKind | null;
    retry(): void;
}
