import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Chip } from '@/components/Chip';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import type { ListOptions } from '@/store/library-preferences';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useIsOnline } from '../servers/ActiveServerContext';
import { formatSortDirection } from './listLabels';

const Row = styled.View`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px 14px;
    flex-direction: row;
    flex-wrap: wrap;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Count = styled(Text)`
    margin-left: auto;
`;

interface ListControlsProps {
    options: ListOptions;
    countLabel: string | null;
    onOpenOptions(): void;
}

export function ListControlsSkeleton(): ReactNode {
    return (
        <SkeletonGroup>
            <Row>
                <Skeleton width={76} height={36} radius={RADIUS.full} />
                <Skeleton width={112} height={36} radius={RADIUS.full} />
            </Row>
        </SkeletonGroup>
    );
}

export function ListControls({ options, countLabel, onOpenOptions }: ListControlsProps): ReactNode {
    const isOnline = useIsOnline();
    const { sortField, sortDirection, genre, isUnwatchedOnly } = options;
    const field = t(`library.sortFields.${sortField}`);
    const genreName = genre?.name ?? t('library.options.allGenres');

    return (
        <Row>
            <Chip
                icon={ArrowUpDown}
                label={field}
                aria-label={t('library.options.sortLabel', {
                    field,
                    direction: formatSortDirection(sortField, sortDirection),
                })}
                onPress={onOpenOptions}
            />
            <Chip
                trailingIcon={ChevronDown}
                label={genreName}
                aria-label={t('library.options.genreLabel', { genre: genreName })}
                isSelected={genre !== null}
                isDisabled={!isOnline}
                onPress={onOpenOptions}
            />
            {isUnwatchedOnly && (
                <Chip label={t('library.options.unwatched')} isSelected onPress={onOpenOptions} />
            )}
            {countLabel !== null && (
                <Count variant="footnote" color="textSecondary">
                    {countLabel}
                </Count>
            )}
        </Row>
    );
}
