import { skipToken } from '@reduxjs/toolkit/query/react';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import type { Genre, Library } from '@/domain/library';
import { t } from '@/localisation';
import { genresQuery } from '@/store/api/library';
import { useServerQuery } from '@/store/api/useServerQuery';
import { RADIUS, SPACING } from '@/theme/layout';
import { useIsOnline } from '../servers/ActiveServerContext';

const Chips = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    gap: ${SPACING.xs}px;
`;

const Note = styled(Text)`
    padding: 0 ${SPACING.xxs}px;
`;

interface GenreChipsProps {
    library: Library;
    selectedGenre: Genre | null;
    onSelect(genre: Genre | null): void;
}

export function GenreChips({ library, selectedGenre, onSelect }: GenreChipsProps): ReactNode {
    const isOnline = useIsOnline();
    const {
        data: genres = [],
        isLoading,
        errorKind,
        refetch,
    } = useServerQuery(genresQuery, isOnline ? library : skipToken);

    if (!isOnline) {
        return <Note color="textSecondary">{t('library.options.genresOffline')}</Note>;
    }
    return (
        <>
            <Chips>
                {[null, ...genres].map(genre => {
                    const isSelected = genre?.id === selectedGenre?.id;
                    return (
                        <Chip
                            key={genre?.id ?? ''}
                            label={genre?.name ?? t('library.options.allGenres')}
                            icon={isSelected ? Check : undefined}
                            isSelected={isSelected}
                            onPress={() => onSelect(genre)}
                        />
                    );
                })}
                {isLoading && (
                    <SkeletonGroup>
                        <Skeleton width={120} height={36} radius={RADIUS.full} />
                    </SkeletonGroup>
                )}
            </Chips>
            {errorKind !== null && genres.length === 0 && (
                <Banner
                    tone="danger"
                    title={t('library.options.genresFailed')}
                    action={{ label: t('common.retry'), onPress: refetch }}
                />
            )}
        </>
    );
}
