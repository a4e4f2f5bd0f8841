import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { searchesCleared, searchRemoved, selectRecentSearches } from '@/store/recent-searches';
import { SPACING } from '@/theme/layout';
import { useActiveServer } from '../shared/servers/ActiveServerContext';

// The button's own padding completes the screen margin.
const Header = styled(SectionHeader)`
    margin-top: ${SPACING.xs}px;
    padding-right: ${SPACING.xs}px;
`;

export function RecentSearches({ onSelect }: { onSelect(text: string): void }): ReactNode {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const searches = useAppSelector(state => selectRecentSearches(state, serverId));

    if (searches.length === 0) {
        return (
            <EmptyState
                icon={Search}
                title={t('search.intro.title')}
                message={t('search.intro.message')}
            />
        );
    }
    return (
        <>
            <Header
                title={t('search.recent.title')}
                trailing={
                    <Button
                        variant="text"
                        size="small"
                        label={t('search.recent.clear')}
                        aria-label={t('search.recent.clearLabel')}
                        onPress={() => dispatch(searchesCleared(serverId))}
                    />
                }
            />
            {searches.map(text => (
                <ListRow
                    key={text}
                    title={text}
                    leading={<Icon icon={RotateCcwClock} size={18} color="textSecondary" />}
                    action={
                        <IconButton
                            icon={X}
                            iconSize={16}
                            variant="plain"
                            color="textSecondary"
                            label={t('search.recent.removeLabel', { text })}
                            onPress={() => dispatch(searchRemoved({ serverId, text }))}
                        />
                    }
                    onPress={() => onSelect(text)}
                />
            ))}
        </>
    );
}
