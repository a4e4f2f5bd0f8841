import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useScreenInsets } from '@/components/ScreenContext';
import { useToast } from '@/components/ToastContext';
import type { MediaItem } from '@/domain/items';
import { t } from '@/localisation';
import { getErrorKind } from '@/media-servers/MediaServerError';
import { SPACING } from '@/theme/layout';
import { createLetterJump, type JumpTarget } from './createLetterJump';
import { getItemLetter } from './indexLetters';
import type { ListSource } from './ListSource';
import type { IndexRange } from './pageWindow';

interface LetterIndexOptions {
    source: ListSource<MediaItem>;
    listRef: RefObject<FlashListRef<number> | null>;
    /** It must be stable. */
    findLetterIndex(letter: string): Promise<number>;
}

interface LetterIndex {
    currentLetter: string | null;
    selectLetter(letter: string): void;
    /** The list calls this in place of the source's. */
    setVisibleRange(range: IndexRange): void;
}

/** The header floats over the list, so the first visible rows can be under it. */
function findFirstUncoveredIndex(
    list: FlashListRef<number>,
    range: IndexRange,
    headerHeight: number,
): number {
    const headerBottom =
        list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + headerHeight;
    let index = range.firstIndex;
    while (index < range.lastIndex && (list.getLayout(index)?.y ?? 0) < headerBottom) {
        index += 1;
    }
    return index;
}

/** Puts the item's row under the header. The first row also shows the list's own header. */
async function scrollToItem(
    list: FlashListRef<number> | null,
    index: number,
    headerHeight: number,
): Promise<void> {
    const isFirstRow = list?.getLayout(index)?.y === 0;
    const topDistance = isFirstRow ? list.getFirstItemOffset() : headerHeight + SPACING.xs;
    await list?.scrollToIndex({ index, viewOffset: -topDistance, animated: false });
}

/** Connects an `AlphabetIndex` to a list that is sorted by title. */
export function useLetterIndex({
    source,
    listRef,
    findLetterIndex,
}: LetterIndexOptions): LetterIndex {
    const showToast = useToast();
    const insets = useScreenInsets();
    const [selectedLetter, setSelectedLetter] = useState<string | null>(null);
    const [target, setTarget] = useState<JumpTarget | null>(null);
    const [topIndex, setTopIndex] = useState(0);
    const activeJumpCountRef = useRef(0);
    const clampIndex = (index: number) =>
        Math.max(Math.min(index, (source.totalCount ?? 0) - 1), 0);

    const jumpToLetter = useMemo(
        () =>
            createLetterJump({
                findLetterIndex,
                onFound: setTarget,
                onFailure(error) {
                    setSelectedLetter(null);
                    showToast({ tone: 'danger', message: t(`errors.${getErrorKind(error)}`) });
                },
            }),
        [findLetterIndex, showToast],
    );

    const scrollToTarget = useEffectEvent(async (targetIndex: number) => {
        const index = clampIndex(targetIndex);
        activeJumpCountRef.current += 1;
        source.setVisibleRange({ firstIndex: index, lastIndex: index });
        await scrollToItem(listRef.current, index, insets.top);
        activeJumpCountRef.current -= 1;
        listRef.current?.recomputeViewableItems();
    });

    useEffect(() => {
        if (target) {
            void scrollToTarget(target.index);
        }
    }, [target]);

    function setVisibleRange(range: IndexRange): void {
        // FlashList approaches an index in steps, whose pages are not needed.
        if (activeJumpCountRef.current > 0 || !listRef.current) {
            return;
        }
        source.setVisibleRange(range);
        setTopIndex(findFirstUncoveredIndex(listRef.current, range, insets.top));
        // A letter can start in the middle of a row, so it stays current while its start is visible.
        const targetIndex = clampIndex(target?.index ?? 0);
        if (
            target?.letter === selectedLetter &&
            (targetIndex < range.firstIndex || targetIndex > range.lastIndex)
        ) {
            setSelectedLetter(null);
        }
    }

    const topItem = source.getItem(topIndex);
    return {
        currentLetter: selectedLetter ?? (topItem ? getItemLetter(topItem) : null),
        selectLetter(letter) {
            setSelectedLetter(letter);
            void jumpToLetter(letter);
        },
        setVisibleRange,
    };
}
