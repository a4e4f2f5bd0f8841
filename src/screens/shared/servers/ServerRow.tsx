import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { ConnectionType, Server, ServerStatus } from '@/domain/server';
import { t } from '@/localisation';
import { formatElapsedTime } from '@/localisation/formatDuration';
import { joinParts } from '@/localisation/formatItem';
import { selectConnectionType } from '@/store/connections';
import { useAppSelector } from '@/store/hooks';
import { selectActiveServerId } from '@/store/servers';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ServerStatusLine } from './ServerStatusLine';
import { useReconnect } from './useReconnect';
import { useServerReachability } from './useServerReachability';

const AVATAR_SIZE = 42;

const Action = styled(Button)`
    margin-right: ${SPACING.xs}px;
`;

// Aligned with the row's text.
const StackedAction = styled(Button)`
    margin: ${SPACING.xxs}px ${SCREEN_MARGIN}px ${SPACING.sm}px
        ${SCREEN_MARGIN + AVATAR_SIZE + SPACING.sm}px;
    align-self: flex-start;
`;

function formatStatus(
    status: ServerStatus | 'testing',
    server: Server,
    connectionType: ConnectionType | null,
): string {
    const label = t(`servers.status.${status}`);
    if (status === 'online' && connectionType) {
        return joinParts([label, t(`servers.connectionType.${connectionType}`)]);
    }
    if (status === 'offline' && server.lastReachableAt !== null) {
        const elapsedTime = formatElapsedTime(Date.now() - server.lastReachableAt);
        return joinParts([label, t('servers.lastSeen', { elapsedTime })]);
    }
    return label;
}

interface ServerRowProps {
    server: Server;
    onPress(): void;
    onSignInAgain(): void;
}

export function ServerRow({ server, onPress, onSignInAgain }: ServerRowProps): ReactNode {
    const isActive = useAppSelector(selectActiveServerId) === server.id;
    const connectionType = useAppSelector(state => selectConnectionType(state, server.id));
    const { isReconnecting, reconnect } = useReconnect(server.id);
    const reachability = useServerReachability(server);
    const isStacked = useIsLargeText();
    const status = isReconnecting ? 'testing' : reachability;
    const account = joinParts([t(`servers.kind.${server.kind}`), server.userName]);
    const statusText = formatStatus(status, server, connectionType);
    const actions = {
        online: null,
        testing: null,
        offline: { label: t('common.retry'), onPress: reconnect },
        unauthorized: { label: t('servers.signInAgain'), onPress: onSignInAgain },
    };
    const action = actions[status];

    return (
        <>
            <ListRow
                title={server.name}
                subtitle={account}
                aria-label={`${server.name}, ${account}, ${statusText}`}
                aria-selected={isActive}
                minHeight={80}
                isActive={isActive}
                leading={
                    <Avatar
                        name={server.userName}
                        size={AVATAR_SIZE}
                        color={isActive ? 'accent' : undefined}
                    />
                }
                trailing={isActive && !action && <Icon icon={Check} color="accent" />}
                action={
                    action && !isStacked && <Action variant="secondary" size="small" {...action} />
                }
                onPress={onPress}
            >
                <ServerStatusLine status={status} text={statusText} />
            </ListRow>
            {action && isStacked && <StackedAction variant="secondary" size="small" {...action} />}
        </>
    );
}
