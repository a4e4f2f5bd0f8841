import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createPlaylistName } from '@/dj/prompt';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { formatCount } from '@/localisation/formatNumber';
import type { DjResult } from '@/store/dj';
import { RADIUS, SPACING } from '@/theme/layout';
import { CoverMosaic } from './CoverMosaic';

const Card = styled(Touchable)`
    padding: ${SPACING.xs}px ${SPACING.sm}px ${SPACING.xs}px ${SPACING.xs}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Lines = styled.View`
    flex: 1;
`;

interface LastPlaylistCardProps {
    result: DjResult;
    onPress(): void;
}

export function LastPlaylistCard({
    result: { request, tracks },
    onPress,
}: LastPlaylistCardProps): ReactNode {
    const name = createPlaylistName(request.prompt);
    const caption = joinParts([t('dj.prompt.lastPlaylist'), formatCount('track', tracks.length)]);

    return (
        <Card aria-label={`${name}, ${caption}`} feedback="scale" onPress={onPress}>
            <CoverMosaic tracks={tracks} size={44} radius={RADIUS.sm} />
            <Lines>
                <Text variant="rowTitle" numberOfLines={2}>
                    {name}
                </Text>
                <Text variant="footnote" color="textSecondary">
                    {caption}
                </Text>
            </Lines>
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Card>
    );
}
