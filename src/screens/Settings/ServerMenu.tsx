import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { Sheet } from '@/components/Sheet';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { useAppDispatch } from '@/store/hooks';
import { removeServer } from '@/store/servers/thunks';
import type { RootNavigation } from '../navigation/types';
import { useServerSwitch } from '../shared/servers/useServerSwitch';
import { useSignInAgain } from '../shared/servers/useSignInAgain';

interface ServerMenuProps {
    server: Server;
    isActive: boolean;
    sheet: SheetController;
}

export function ServerMenu({ server, isActive, sheet }: ServerMenuProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useNavigation<RootNavigation>();
    const { switchServer, pinSheet } = useServerSwitch();
    const signInAgain = useSignInAgain();
    const removeDialog = useSheet();

    return (
        <>
            <Sheet
                {...sheet.props}
                title={server.name}
                subtitle={joinParts([t(`servers.kind.${server.kind}`), server.userName])}
            >
                {!isActive && (
                    <SheetMenuRow
                        icon={ArrowLeftRight}
                        label={t('settings.switchToServer')}
                        onPress={() => sheet.close(() => switchServer(server))}
                    />
                )}
                <SheetMenuRow
                    icon={KeyRound}
                    label={t('servers.signInAgain')}
                    onPress={() => sheet.close(() => signInAgain(server))}
                />
                {server.kind === 'jellyfin' && (
                    <SheetMenuRow
                        icon={Globe}
                        label={t('settings.addresses.title')}
                        onPress={() =>
                            sheet.close(() =>
                                navigation.navigate('ServerAddresses', { serverId: server.id }),
                            )
                        }
                    />
                )}
                <SheetMenuRow
                    icon={Trash}
                    isDestructive
                    label={t('settings.remove.action')}
                    onPress={() => sheet.close(removeDialog.open)}
                />
            </Sheet>
            <Dialog
                {...removeDialog.props}
                title={t('settings.remove.title', { name: server.name })}
                message={t('settings.remove.message')}
                confirmLabel={t('settings.remove.confirm')}
                onConfirm={() => removeDialog.close(() => dispatch(removeServer(server.id)))}
            />
            {pinSheet}
        </>
    );
}
