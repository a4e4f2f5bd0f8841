import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { DjFailure } from '@/dj/DjError';
import { t } from '@/localisation';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { describeFailure } from './describeFailure';
import type { InternetConnection } from './useInternetConnection';

interface PromptBannersProps {
    failure: DjFailure | null;
    internet: InternetConnection;
}

export function PromptBanners({ failure, internet }: PromptBannersProps): ReactNode {
    return (
        <>
            {failure && (
                <Banner
                    tone="danger"
                    title={t('dj.failure.title')}
                    message={describeFailure(failure)}
                />
            )}
            {internet.isConnected ? (
                <ServerStatusBanner offlineMessage={t('dj.failure.serverOffline')} />
            ) : (
                <Banner
                    icon={WifiOff}
                    title={t('common.offline')}
                    message={t('dj.failure.noInternet')}
                    action={{ label: t('common.retry'), onPress: internet.recheckConnection }}
                />
            )}
        </>
    );
}
