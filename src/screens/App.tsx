import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ReduceMotionProvider } from '@/components/ReduceMotionProvider';
import { PlatformContext } from '@/platform/PlatformContext';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { AppServices } from '@/store/startAppServices';
import { AppTheme } from './Launch/AppTheme';
import { LoadedApp } from './Launch/LoadedApp';
import { StorageFailureScreen } from './Launch/StorageFailureScreen';
import { AppServicesContext } from './shared/AppServicesContext';

const styles = StyleSheet.create({ root: { flex: 1 } });

type Launch = { status: 'loading' | 'failed' } | { status: 'ready'; services: AppServices };

interface AppProps {
    platform: PlatformServices;
    startServices(): Promise<AppServices>;
}

export function App({ platform, startServices }: AppProps): ReactNode {
    const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        const pendingLaunch = startServices().then(
            (services): Launch => ({ status: 'ready', services }),
            (): Launch => ({ status: 'failed' }),
        );
        void pendingLaunch.then(setLaunch);
        return () => {
            void pendingLaunch.then(
                result => result.status === 'ready' && result.services.dispose(),
            );
        };
    }, [startServices, attemptCount]);

    function retryLaunch(): void {
        setLaunch({ status: 'loading' });
        setAttemptCount(attemptCount + 1);
    }

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PlatformContext value={platform}>
                    <platform.AudioHost />
                    <ReduceMotionProvider>
                        {launch.status === 'ready' ? (
                            <AppServicesContext value={launch.services}>
                                <Provider store={launch.services.store}>
                                    <LoadedApp />
                                </Provider>
                            </AppServicesContext>
                        ) : (
                            <AppTheme appearance="system">
                                {launch.status === 'failed' && (
                                    <StorageFailureScreen onRetry={retryLaunch} />
                                )}
                            </AppTheme>
                        )}
                    </ReduceMotionProvider>
                </PlatformContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
