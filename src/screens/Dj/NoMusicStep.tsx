import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { ServerSwitcher } from '../shared/servers/ServerSwitcher';
import { DjTitleBar } from './DjTitleBar';

interface NoMusicStepProps {
    isRefreshing: boolean;
    onRefresh(): void;
}

export function NoMusicStep({ isRefreshing, onRefresh }: NoMusicStepProps): ReactNode {
    const serverName = useActiveServer().name;
    const switcher = useSheet();

    return (
        <Screen header={<DjTitleBar />}>
            <ScreenScrollView isRefreshing={isRefreshing} onRefresh={onRefresh}>
                <EmptyState
                    icon={Disc3}
                    title={t('dj.empty.title')}
                    message={t('dj.empty.message', { serverName })}
                    secondaryAction={{ label: t('servers.switch'), onPress: switcher.open }}
                />
            </ScreenScrollView>
            <ServerSwitcher sheet={switcher} />
        </Screen>
    );
}
