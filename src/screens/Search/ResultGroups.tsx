import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { SearchGroup } from '@/domain/items';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { QueryErrorBanner } from '../shared/servers/QueryErrorBanner';
import { QueryErrorState } from '../shared/servers/QueryErrorState';
import { NoMatches } from './NoMatches';
import { ResultGroup } from './ResultGroup';
import type { SearchResults } from './SearchResults';

const SKELETON_ROW_COUNT = 4;

const FailureBanner = styled(QueryErrorBanner)`
    margin: ${SPACING.xxs}px ${SCREEN_MARGIN}px;
`;

interface ResultGroupsProps {
    results: SearchResults;
    selectedGroup: SearchGroup | null;
    onSelectGroup(group: SearchGroup | null): void;
    onOpenResult(): void;
}

export function ResultGroups({
    results,
    selectedGroup,
    onSelectGroup,
    onOpenResult,
}: ResultGroupsProps): ReactNode {
    const { itemsByGroup, isLoading, errorKind, retry } = results;
    const groups = [...itemsByGroup].filter(
        ([group]) => selectedGroup === null || group === selectedGroup,
    );

    if (groups.length > 0) {
        return (
            <>
                <FailureBanner
                    errorKind={errorKind}
                    title={t('search.partialFailure')}
                    onRetry={retry}
                />
                {groups.map(([group, items]) => (
                    <ResultGroup
                        key={group}
                        group={group}
                        items={items}
                        isExpanded={selectedGroup !== null}
                        onExpand={() => onSelectGroup(group)}
                        onOpenResult={onOpenResult}
                    />
                ))}
            </>
        );
    }
    if (isLoading) {
        return (
            <SkeletonGroup>
                {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                    <MediaRowSkeleton key={index} />
                ))}
            </SkeletonGroup>
        );
    }
    if (errorKind !== null) {
        return <QueryErrorState errorKind={errorKind} onRetry={retry} />;
    }
    if (selectedGroup === null || itemsByGroup.size === 0) {
        return <NoMatches />;
    }
    return (
        <EmptyState
            icon={SearchX}
            title={t('search.noMatches.groupTitle', { group: t(`search.groups.${selectedGroup}`) })}
            secondaryAction={{
                label: t('search.noMatches.showAll'),
                onPress: () => onSelectGroup(null),
            }}
        />
    );
}
