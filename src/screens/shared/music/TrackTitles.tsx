import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import type { Track } from '@/domain/items';
import { formatTrackArtist, formatTrackTitle } from './trackLabels';

const Lines = styled.View`
    flex: 1;
`;

interface TrackTitlesProps {
    track: Track | null | undefined;
    titleVariant?: 'rowTitle' | 'headline';
}

/** A title over an artist, which fill the rest of a row. */
export function TrackTitles({ track, titleVariant = 'rowTitle' }: TrackTitlesProps): ReactNode {
    return (
        <Lines>
            <Text variant={titleVariant} numberOfLines={1}>
                {formatTrackTitle(track)}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
                {formatTrackArtist(track)}
            </Text>
        </Lines>
    );
}
