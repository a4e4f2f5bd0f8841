import { useEffect } from 'react';
import { useToast } from '@/components/ToastContext';
import { t } from '@/localisation';
import type { MusicNotice } from '@/playback/music/MusicController';
import { formatQueueLimit } from './trackLabels';
import { useMusicController } from './useMusicState';

function formatNotice(notice: MusicNotice): string {
    switch (notice.type) {
        case 'trackSkipped':
            return notice.title === null
                ? t('music.toasts.unknownTrackSkipped')
                : t('music.toasts.trackSkipped', { title: notice.title });
        case 'serverFailed':
            return t('music.toasts.serverFailed', { reason: t(`errors.${notice.errorKind}`) });
        case 'queueFull':
            return formatQueueLimit();
        default:
            return t(`music.toasts.${notice.type}`);
    }
}

/** Shows the controller's notices as toasts. One mounted component calls it. */
export function useMusicNotices(): void {
    const controller = useMusicController();
    const showToast = useToast();

    useEffect(
        () =>
            controller.addNoticeListener(notice =>
                showToast({
                    message: formatNotice(notice),
                    tone: 'danger',
                    action:
                        notice.type === 'serverFailed'
                            ? { label: t('common.retry'), onPress: controller.play }
                            : undefined,
                }),
            ),
        [controller, showToast],
    );
}
