import Check from 'lucide-react-native/icons/check';
import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { t } from '@/localisation';
import type { PlexResource } from '@/media-servers/plex/account/mapResource';
import { SCREEN_MARGIN, SPACING, ROW_INSET } from '@/theme/layout';
import { ServerStatusLine } from '../shared/servers/ServerStatusLine';
import { isReachable, type ProbeResult } from './useServerProbes';

const ROW_HEIGHT = 80;

// The highlight extends into the form's side margins.
const Row = styled(ListRow)`
    margin: 0 ${ROW_INSET - SCREEN_MARGIN}px;
`;

const RetryButton = styled(Button)`
    margin-right: ${SPACING.xs}px;
`;

function formatOwner({ isOwned, ownerName }: PlexResource): string {
    if (isOwned) {
        return t('addPlex.servers.owned');
    }
    return ownerName
        ? t('addPlex.servers.sharedBy', { name: ownerName })
        : t('addPlex.servers.shared');
}

interface ServerOptionProps {
    resource: PlexResource;
    probeResult: ProbeResult;
    isSelected: boolean;
    onSelect(): void;
    onRetry(): void;
}

export function ServerOption({
    resource,
    probeResult,
    isSelected,
    onSelect,
    onRetry,
}: ServerOptionProps): ReactNode {
    const { name } = resource;
    const owner = formatOwner(resource);
    const isOnline = isReachable(probeResult);
    const status = t(`addPlex.servers.status.${isOnline ? probeResult.type : probeResult}`);

    return (
        <Row
            title={name}
            subtitle={owner}
            titleColor={isSelected ? 'accent' : 'textPrimary'}
            minHeight={ROW_HEIGHT}
            role="radio"
            aria-label={[name, owner, status].join(', ')}
            aria-checked={isSelected}
            isActive={isSelected}
            isDisabled={!isOnline}
            onPress={onSelect}
            leading={
                <IconTile
                    icon={ServerIcon}
                    color={isSelected ? 'accent' : 'textSecondary'}
                    background={isSelected ? 'background' : 'surface'}
                />
            }
            trailing={isSelected && <Icon icon={Check} color="accent" />}
            action={
                probeResult === 'offline' && (
                    <RetryButton
                        size="small"
                        variant="secondary"
                        label={t('common.retry')}
                        aria-label={t('addPlex.servers.retryServer', { name })}
                        onPress={onRetry}
                    />
                )
            }
        >
            <ServerStatusLine status={isOnline ? 'online' : probeResult} text={status} />
        </Row>
    );
}
