import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServers } from '@/store/servers';
import { SCREEN_MARGIN } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { ServerRow } from '../shared/servers/ServerRow';
import { useServerSwitch } from '../shared/servers/useServerSwitch';
import { useSignInAgain } from '../shared/servers/useSignInAgain';

const FullWidthRows = styled.View`
    margin: 0 -${SCREEN_MARGIN}px;
`;

/** Follows the removal of the active server when every remaining one needs a PIN. */
export function SelectServerScreen({ navigation }: ScreenProps<'SelectServer'>): ReactNode {
    const servers = useAppSelector(selectServers);
    const { switchServer, pinSheet } = useServerSwitch();
    const signInAgain = useSignInAgain();

    return (
        <FormScreen
            title={t('servers.selectTitle')}
            footer={
                <Button
                    variant="secondary"
                    icon={Plus}
                    label={t('servers.add')}
                    onPress={() => navigation.navigate('AddServer')}
                />
            }
        >
            <FullWidthRows>
                {servers.map(server => (
                    <ServerRow
                        key={server.id}
                        server={server}
                        onPress={() => switchServer(server)}
                        onSignInAgain={() => signInAgain(server)}
                    />
                ))}
            </FullWidthRows>
            {pinSheet}
        </FormScreen>
    );
}
