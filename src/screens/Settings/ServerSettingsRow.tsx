import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SettingsRow } from '@/components/SettingsRow';
import { StatusDot } from '@/components/StatusDot';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useSheet } from '@/components/useSheet';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { useServerReachability } from '../shared/servers/useServerReachability';
import { useSignInAgain } from '../shared/servers/useSignInAgain';
import { ServerMenu } from './ServerMenu';

export function ServerSettingsRow({ server }: { server: Server }): ReactNode {
    const isActive = useActiveServer().id === server.id;
    const status = useServerReachability(server);
    const signInAgain = useSignInAgain();
    const menu = useSheet();
    const isSignedOut = status === 'unauthorized';
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    // The menu has the same action where the button does not fit.
    const hasSignInButton = isSignedOut && !isLargeText && !isNarrow;
    const problem = status === 'offline' || isSignedOut ? t(`servers.status.${status}`) : null;
    const subtitle = joinParts(
        problem ? [server.userName, problem] : [t(`servers.kind.${server.kind}`), server.userName],
    );

    const signInControls = (
        <>
            <Button
                variant="text"
                size="small"
                label={t('servers.signInAgain')}
                onPress={() => signInAgain(server)}
            />
            <IconButton
                icon={Ellipsis}
                variant="plain"
                color="textSecondary"
                label={t('common.more')}
                onPress={menu.open}
            />
        </>
    );
    const menuIndicator = (
        <>
            {isActive && <Badge variant="accent" label={t('settings.active')} />}
            <Icon icon={Ellipsis} color="textSecondary" />
        </>
    );

    return (
        <>
            <SettingsRow
                title={server.name}
                subtitle={subtitle}
                subtitleColor={isSignedOut ? 'warning' : undefined}
                aria-label={`${server.name}, ${subtitle}`}
                aria-selected={isActive}
                leading={<StatusDot status={status} />}
                trailing={!hasSignInButton && menuIndicator}
                action={hasSignInButton && signInControls}
                onPress={menu.open}
            />
            <ServerMenu server={server} isActive={isActive} sheet={menu} />
        </>
    );
}
