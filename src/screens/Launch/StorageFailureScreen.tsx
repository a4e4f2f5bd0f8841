import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { usePlatform } from '@/platform/PlatformContext';
import { LaunchFailure } from './LaunchFailure';

/** Shown when the saved state cannot be read. Reset is the way out when it is corrupt. */
export function StorageFailureScreen({ onRetry }: { onRetry(): void }): ReactNode {
    const { keyValueStorage, clearImageCache } = usePlatform();
    const resetDialog = useSheet();

    async function resetStorage(): Promise<void> {
        // If this fails too, the retry leads back to this screen.
        await Promise.allSettled([
            keyValueStorage.getAllKeys().then(keys => keyValueStorage.removeMany(keys)),
            clearImageCache(),
        ]);
        onRetry();
    }

    return (
        <>
            <LaunchFailure
                icon={HardDrive}
                title={t('launch.readFailure.title')}
                message={t('launch.readFailure.message')}
                primaryAction={{ label: t('common.retry'), onPress: onRetry }}
                secondaryAction={{ label: t('launch.reset.action'), onPress: resetDialog.open }}
            />
            <Dialog
                {...resetDialog.props}
                title={t('launch.reset.title')}
                message={t('launch.reset.message')}
                confirmLabel={t('launch.reset.confirm')}
                onConfirm={() => resetDialog.close(resetStorage)}
            />
        </>
    );
}
