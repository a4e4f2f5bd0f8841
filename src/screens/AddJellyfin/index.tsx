import type { ReactNode } from 'react';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServer } from '@/store/servers';
import type { ScreenProps } from '../navigation/types';
import { PasswordStep } from './PasswordStep';
import { QuickConnectStep } from './QuickConnectStep';
import { useJellyfinSignIn } from './useJellyfinSignIn';

export function AddJellyfinScreen({ route, navigation }: ScreenProps<'AddJellyfin'>): ReactNode {
    const savedServer = useAppSelector(
        state => route.params && selectServer(state, route.params.serverId),
    );
    const signIn = useJellyfinSignIn(savedServer);

    if (signIn.shownCode) {
        return <QuickConnectStep shownCode={signIn.shownCode} signIn={signIn} />;
    }
    const heading = savedServer
        ? {
              title: t('addJellyfin.signInAgain.title'),
              subtitle: t('addJellyfin.signInAgain.subtitle', { serverName: savedServer.name }),
          }
        : { title: t('addJellyfin.title'), subtitle: t('addJellyfin.subtitle') };
    return <PasswordStep {...heading} signIn={signIn} onBack={navigation.goBack} />;
}
