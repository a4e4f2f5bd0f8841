import { useState, type ReactNode } from 'react';
import uuid from 'react-native-uuid';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServer } from '@/store/servers';
import type { ScreenProps } from '../navigation/types';
import { AccountStep } from './AccountStep';
import { ApprovalStep } from './ApprovalStep';
import { useAccountContext } from './useAccountContext';

/** Approval, then the Plex Home user, then the server. Only the last step stores anything. */
export function AddPlexScreen({ navigation, route }: ScreenProps<'AddPlex'>): ReactNode {
    const serverId = route.params?.serverId;
    const savedServer = useAppSelector(state =>
        serverId ? selectServer(state, serverId) : undefined,
    );
    const [clientId] = useState(() => savedServer?.clientId ?? uuid.v4());
    const [accountToken, setAccountToken] = useState<string | null>(null);
    const context = useAccountContext(clientId);
    const title = t(savedServer ? 'addPlex.signInAgain' : 'addPlex.title');

    if (accountToken === null) {
        return (
            <ApprovalStep
                context={context}
                title={title}
                onApproved={setAccountToken}
                onBack={navigation.goBack}
            />
        );
    }
    return (
        <AccountStep
            context={context}
            title={title}
            accountToken={accountToken}
            savedServer={savedServer}
            onBack={navigation.goBack}
            onRestart={() => setAccountToken(null)}
        />
    );
}
