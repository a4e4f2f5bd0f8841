import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Sheet } from '@/components/Sheet';
import type { SheetController } from '@/components/useSheet';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServers } from '@/store/servers';
import type { RootNavigation } from '../../navigation/types';
import { ServerRow } from './ServerRow';
import { useServerSwitch } from './useServerSwitch';
import { useSignInAgain } from './useSignInAgain';

export function ServerSwitcher({ sheet }: { sheet: SheetController }): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const servers = useAppSelector(selectServers);
    const { switchServer, pinSheet } = useServerSwitch();
    const signInAgain = useSignInAgain();
    const hasIcons = !useIsNarrow();

    const footer = (
        <ButtonRow>
            <Button
                variant="secondary"
                icon={hasIcons ? Plus : undefined}
                label={t('servers.add')}
                onPress={() => sheet.close(() => navigation.navigate('AddServer'))}
            />
            <Button
                variant="secondary"
                icon={hasIcons ? Settings : undefined}
                label={t('servers.manage')}
                onPress={() => sheet.close(() => navigation.navigate('Settings'))}
            />
        </ButtonRow>
    );

    return (
        <>
            <Sheet {...sheet.props} title={t('servers.title')} footer={footer}>
                {servers.map(server => (
                    <ServerRow
                        key={server.id}
                        server={server}
                        onPress={() => sheet.close(() => switchServer(server))}
                        onSignInAgain={() => sheet.close(() => signInAgain(server))}
                    />
                ))}
            </Sheet>
            {pinSheet}
        </>
    );
}
