import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Album, Track } from '@/domain/items';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import { getHitSlop, RADIUS, SPACING } from '@/theme/layout';
import { useOpenItem } from '../navigation/useOpenItem';
import { CollectionHeader, COVER_SIZE } from '../shared/music/CollectionHeader';
import { formatTrackTotals, sumDurations } from '../shared/music/trackLabels';
import { getAlbumBadge } from './albumRows';

const LINK_HEIGHT = 22;

const ArtistLink = styled(Touchable)`
    max-width: 100%;
    flex-direction: row;
    align-items: center;
    gap: 2px;
`;

const ArtistName = styled(Text)`
    flex-shrink: 1;
`;

const Details = styled.View`
    margin-top: ${SPACING.xxs}px;
    flex-direction: row;
    flex-wrap: wrap;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

export function AlbumHeader({ album, tracks }: { album: Album; tracks: Track[] }): ReactNode {
    const openItem = useOpenItem();
    const { title, posterPath, artistId, artistName, year } = album;
    const badge = getAlbumBadge(tracks);

    const name = (
        <ArtistName variant="headline" weight="medium" numberOfLines={2}>
            {artistName ?? t('music.unknownArtist')}
        </ArtistName>
    );

    return (
        <CollectionHeader
            title={title}
            cover={
                <Artwork
                    path={posterPath}
                    type="album"
                    width={COVER_SIZE}
                    radius={RADIUS.xl}
                    hasShadow
                />
            }
        >
            {artistId === null ? (
                name
            ) : (
                <ArtistLink
                    role="link"
                    hitSlop={getHitSlop(LINK_HEIGHT)}
                    onPress={() => openItem({ type: 'artist', id: artistId })}
                >
                    {name}
                    <Icon icon={ChevronRight} size={16} color="textSecondary" />
                </ArtistLink>
            )}
            <Details>
                {badge ? <Badge label={badge} variant="accent" /> : null}
                <Text variant="footnote" color="textSecondary">
                    {joinParts([year, formatTrackTotals(tracks.length, sumDurations(tracks))])}
                </Text>
            </Details>
        </CollectionHeader>
    );
}
