import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import type { SheetController } from '@/components/useSheet';
import { t } from '@/localisation';
import { useMusicController } from './useMusicState';

export function ClearQueueDialog({ dialog }: { dialog: SheetController }): ReactNode {
    const controller = useMusicController();

    return (
        <Dialog
            {...dialog.props}
            icon={ListX}
            title={t('music.clearQueue.title')}
            message={t('music.clearQueue.message')}
            confirmLabel={t('music.clearQueue.confirm')}
            onConfirm={() => dialog.close(controller.clearQueue)}
        />
    );
}
