import { useState, type ReactNode } from 'react';
import { useSheet } from '@/components/useSheet';
import type { Server } from '@/domain/server';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveServerId, serverActivated } from '@/store/servers';
import { PlexPinSheet } from '../../AddPlex/PlexPinSheet';

interface ServerSwitch {
    /** Asks for the PIN first, every time, if the server's user has one. */
    switchServer(server: Server): void;
    /** The caller renders this. */
    pinSheet: ReactNode;
}

export function useServerSwitch(): ServerSwitch {
    const dispatch = useAppDispatch();
    const activeServerId = useAppSelector(selectActiveServerId);
    const [protectedServer, setProtectedServer] = useState<Server | null>(null);
    const sheet = useSheet();

    function switchServer(server: Server): void {
        if (server.id === activeServerId) {
            return;
        }
        if (server.isPinProtected) {
            setProtectedServer(server);
            sheet.open();
        } else {
            dispatch(serverActivated(server.id));
        }
    }

    const pinSheet = protectedServer && (
        <PlexPinSheet
            {...sheet.props}
            key={protectedServer.id}
            server={protectedServer}
            onVerified={() => sheet.close(() => dispatch(serverActivated(protectedServer.id)))}
        />
    );

    return { switchServer, pinSheet };
}
