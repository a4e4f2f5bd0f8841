import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { getWatchState } from '@/components/watchState';
import { t } from '@/localisation';
import { formatItemCaption, formatItemTitle } from '@/localisation/formatItem';
import { useOpenItem } from '../../navigation/useOpenItem';
import { useIsOnline } from '../servers/ActiveServerContext';
import type { ItemMenuController } from './useItemMenu';
import { useMarkWatched } from './useMarkWatched';
import { usePlayVideo } from './usePlayVideo';

interface VideoItemMenuProps {
    menu: ItemMenuController;
    /** False on the show's own screen. */
    hasShowLink?: boolean;
}

export function VideoItemMenu({
    menu: { item, sheet },
    hasShowLink = true,
}: VideoItemMenuProps): ReactNode {
    const isOffline = !useIsOnline();
    const markWatched = useMarkWatched();
    const playVideo = usePlayVideo();
    const openItem = useOpenItem();

    if (item === null) {
        return null;
    }
    const { kind } = getWatchState(item);

    return (
        <Sheet {...sheet.props} title={formatItemTitle(item)} subtitle={formatItemCaption(item)}>
            {kind !== 'watched' && (
                <SheetMenuRow
                    icon={CircleCheck}
                    label={t('detail.markWatched')}
                    isDisabled={isOffline}
                    onPress={() => sheet.close(() => markWatched(item.id, true))}
                />
            )}
            {kind !== 'none' && (
                <SheetMenuRow
                    icon={CircleDashed}
                    label={t('detail.markUnwatched')}
                    isDisabled={isOffline}
                    onPress={() => sheet.close(() => markWatched(item.id, false))}
                />
            )}
            <SheetMenuRow
                icon={RotateCcw}
                label={t('detail.restart')}
                isDisabled={isOffline}
                onPress={() =>
                    sheet.close(() => playVideo({ itemId: item.id, startsFromBeginning: true }))
                }
            />
            {item.type === 'episode' && hasShowLink && (
                <SheetMenuRow
                    icon={Tv}
                    label={t('detail.goToShow')}
                    onPress={() => sheet.close(() => openItem({ type: 'show', id: item.showId }))}
                />
            )}
        </Sheet>
    );
}
