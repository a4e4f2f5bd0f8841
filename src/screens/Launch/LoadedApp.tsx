import { useEffect, type ReactNode } from 'react';
import { useToast } from '@/components/ToastContext';
import { ToastProvider } from '@/components/ToastProvider';
import { t } from '@/localisation';
import { usePlatform } from '@/platform/PlatformContext';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { selectHasWriteFailed } from '@/store/storage';
import { RootNavigator } from '../navigation/RootNavigator';
import { ActiveServerProvider } from '../shared/servers/ActiveServerProvider';
import { AppTheme } from './AppTheme';
import { ErrorBoundary } from './ErrorBoundary';

function StorageWriteNotice(): ReactNode {
    const hasWriteFailed = useAppSelector(selectHasWriteFailed);
    const showToast = useToast();

    useEffect(() => {
        if (hasWriteFailed) {
            showToast({ message: t('launch.writeFailure'), tone: 'danger' });
        }
    }, [hasWriteFailed, showToast]);

    return null;
}

export function LoadedApp(): ReactNode {
    const appearance = useAppSelector(state => selectSettings(state).appearance);
    const { setColorScheme } = usePlatform();

    useEffect(() => {
        setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance, setColorScheme]);

    return (
        <AppTheme appearance={appearance}>
            <ErrorBoundary>
                <ToastProvider>
                    <StorageWriteNotice />
                    <ActiveServerProvider>
                        <RootNavigator />
                    </ActiveServerProvider>
                </ToastProvider>
            </ErrorBoundary>
        </AppTheme>
    );
}
