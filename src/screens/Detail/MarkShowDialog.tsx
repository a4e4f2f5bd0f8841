import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import type { SheetController } from '@/components/useSheet';
import type { Show } from '@/domain/items';
import { t } from '@/localisation';
import { useMarkWatched } from '../shared/video-items/useMarkWatched';

interface MarkShowDialogProps {
    show: Show;
    dialog: SheetController;
}

/** Marking a show overwrites the progress of every episode, which cannot be undone. */
export function MarkShowDialog({ show, dialog }: MarkShowDialogProps): ReactNode {
    const markWatched = useMarkWatched();

    return (
        <Dialog
            {...dialog.props}
            icon={show.isWatched ? CircleDashed : CircleCheck}
            title={t(
                show.isWatched ? 'detail.markShow.unwatchedTitle' : 'detail.markShow.watchedTitle',
            )}
            message={t('detail.markShow.message', { title: show.title })}
            confirmLabel={t('detail.markShow.confirm')}
            onConfirm={() => dialog.close(() => markWatched(show.id, !show.isWatched))}
        />
    );
}
