import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { Track } from '@/domain/items';
import type { LyricLine } from '@/domain/playback';
import { t } from '@/localisation';
import type { ServerQueryResult } from '@/store/api/useServerQuery';
import { SPACING } from '@/theme/layout';
import { TrackTitles } from '../shared/music/TrackTitles';
import { QueryErrorState } from '../shared/servers/QueryErrorState';
import { LyricLines } from './LyricLines';
import { useSideMargin } from './useSideMargin';

const SKELETON_WIDTHS = ['80%', '92%', '64%', '86%'] as const;

const styles = StyleSheet.create({
    message: { flexGrow: 1 },
});

const TrackHeader = styled.View<{ $margin: number }>`
    padding: ${SPACING.xxs}px ${({ $margin }) => $margin}px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const SkeletonLines = styled(SkeletonGroup)<{ $margin: number }>`
    padding: ${SPACING.sm}px ${({ $margin }) => $margin}px;
    gap: 28px;
`;

interface LyricsViewProps {
    track: Track | null | undefined;
    lyrics: ServerQueryResult<LyricLine[]>;
}

export function LyricsView({
    track,
    lyrics: { data: lines, errorKind, isLoading, refetch },
}: LyricsViewProps): ReactNode {
    const margin = useSideMargin();

    function renderContent(): ReactNode {
        if (lines?.length) {
            return <LyricLines key={track?.id} lines={lines} />;
        }
        if (isLoading) {
            return (
                <SkeletonLines $margin={margin}>
                    {SKELETON_WIDTHS.map(width => (
                        <Skeleton key={width} width={width} height={24} />
                    ))}
                </SkeletonLines>
            );
        }
        return (
            <ScrollView contentContainerStyle={styles.message}>
                {errorKind === null ? (
                    <EmptyState
                        icon={MessageSquareQuote}
                        title={t('nowPlaying.lyrics.emptyTitle')}
                        message={t('nowPlaying.lyrics.emptyMessage')}
                    />
                ) : (
                    <QueryErrorState errorKind={errorKind} onRetry={refetch} />
                )}
            </ScrollView>
        );
    }

    return (
        <>
            <TrackHeader $margin={margin}>
                <Artwork path={track?.posterPath ?? null} type="track" width={56} />
                <TrackTitles track={track} titleVariant="headline" />
            </TrackHeader>
            {renderContent()}
        </>
    );
}
