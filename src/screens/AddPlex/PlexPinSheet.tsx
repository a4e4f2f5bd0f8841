import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ModalControlProps } from '@/components/ModalLayer';
import { Sheet } from '@/components/Sheet';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { readCredentials } from '@/media-servers/credentials';
import { switchHomeUser } from '@/media-servers/plex/account/users';
import { usePlatform } from '@/platform/PlatformContext';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import type { RootNavigation } from '../navigation/types';
import { HomePinForm } from './HomePinForm';
import { useAccountContext } from './useAccountContext';
import { useIsShownRef } from './useIsShownRef';

const Content = styled.View`
    padding: ${SPACING.sm}px ${SCREEN_MARGIN}px 0;
`;

interface PlexPinSheetProps extends ModalControlProps {
    server: Server;
    onVerified(): void;
}

function SavedUserPinForm({
    server,
    isVisible,
    onVerified,
    onClose,
}: PlexPinSheetProps): ReactNode {
    const { tokenStorage } = usePlatform();
    const navigation = useNavigation<RootNavigation>();
    const context = useAccountContext(server.clientId);
    const isShownRef = useIsShownRef(isVisible);

    async function verifyPin(pin: string): Promise<boolean> {
        const { accountToken } = await readCredentials(tokenStorage, server.tokenRef);
        const user = await switchHomeUser(context, accountToken ?? '', server.userId, pin);
        if (user !== null && isShownRef.current) {
            onVerified();
        }
        return user !== null;
    }

    function signInAgain(): void {
        onClose();
        navigation.navigate('AddPlex', { serverId: server.id });
    }

    return <HomePinForm verifyPin={verifyPin} onSignInAgain={signInAgain} />;
}

/** Asks for the PIN of a saved Plex Home user. Only Plex can check it, so this needs the internet. */
export function PlexPinSheet(props: PlexPinSheetProps): ReactNode {
    const { server, isVisible, onClose, onClosed } = props;

    return (
        <Sheet
            isVisible={isVisible}
            onClose={onClose}
            onClosed={onClosed}
            title={t('addPlex.pin.title')}
            subtitle={t('addPlex.pin.subtitle', { name: server.userName })}
        >
            <Content>
                <SavedUserPinForm {...props} />
            </Content>
        </Sheet>
    );
}
