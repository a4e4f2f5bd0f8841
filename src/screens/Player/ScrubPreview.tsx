import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import type { MediaVersion, PreviewThumbnails } from '@/domain/mediaVersion';
import { formatClockTime } from '@/localisation/formatDuration';
import { usePlatform } from '@/platform/PlatformContext';
import { locateThumbnail } from '@/playback/video/previewThumbnails';
import { RADIUS, SPACING } from '@/theme/layout';
import { useActiveClient } from '../shared/servers/ActiveServerContext';
import { formatSigned } from './formatOffset';
import { usePlayer } from './PlayerContext';

const BORDER_WIDTH = 2;
const THUMBNAIL_WIDTH = 176 - 2 * BORDER_WIDTH;

const Frame = styled.View`
    margin-bottom: ${SPACING.xs}px;
    overflow: hidden;
    border-radius: ${RADIUS.md}px;
    border: ${BORDER_WIDTH}px solid ${({ theme }) => theme.colors.onArtwork};
    background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Cell = styled.View`
    width: ${THUMBNAIL_WIDTH}px;
    overflow: hidden;
`;

const Times = styled.View`
    padding: ${SPACING.xxs}px 10px;
    flex-direction: row;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: ${SPACING.xs}px;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.overlayControl};
`;

interface ThumbnailProps {
    itemId: string;
    version: MediaVersion;
    thumbnails: PreviewThumbnails;
    positionMs: number;
}

function Thumbnail({ itemId, version, thumbnails, positionMs }: ThumbnailProps): ReactNode {
    const { Image } = usePlatform();
    const { playback } = useActiveClient();
    const position = { positionMs, durationMs: version.durationMs };
    const { imageIndex, columnIndex, rowIndex } = locateThumbnail(thumbnails, position);
    const height = Math.round((THUMBNAIL_WIDTH * thumbnails.height) / thumbnails.width);

    return (
        <Frame>
            <Cell style={{ height }}>
                <Image
                    source={playback.getPreviewImageSource(itemId, version, imageIndex)}
                    resizeMode="stretch"
                    style={{
                        position: 'absolute',
                        left: -columnIndex * THUMBNAIL_WIDTH,
                        top: -rowIndex * height,
                        width: thumbnails.columnCount * THUMBNAIL_WIDTH,
                        height: thumbnails.rowCount * height,
                    }}
                />
            </Cell>
        </Frame>
    );
}

interface ScrubPreviewProps {
    positionMs: number;
    /** The distance from the playback position. */
    offsetMs: number;
}

export function ScrubPreview({ positionMs, offsetMs }: ScrubPreviewProps): ReactNode {
    const { item, selection } = usePlayer().session;
    const thumbnails = selection?.version.previewThumbnails;

    return (
        <>
            {item && thumbnails && (
                <Thumbnail
                    itemId={item.id}
                    version={selection.version}
                    thumbnails={thumbnails}
                    positionMs={positionMs}
                />
            )}
            <Times>
                <Text variant="footnote" weight="semiBold" isTabular>
                    {formatClockTime(positionMs)}
                </Text>
                <Text variant="footnote" isTabular>
                    {formatSigned(offsetMs, formatClockTime)}
                </Text>
            </Times>
        </>
    );
}
