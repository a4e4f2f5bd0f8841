import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SEARCH_GROUPS, type SearchGroup } from '@/domain/items';
import { t } from '@/localisation';

interface GroupChipsProps {
    /** Null is All. */
    selectedGroup: SearchGroup | null;
    onSelect(group: SearchGroup | null): void;
}

export function GroupChips({ selectedGroup, onSelect }: GroupChipsProps): ReactNode {
    return (
        <ChipRow>
            {[null, ...SEARCH_GROUPS].map(group => (
                <Chip
                    key={group ?? 'all'}
                    label={t(group === null ? 'search.all' : `search.groups.${group}`)}
                    isSelected={group === selectedGroup}
                    onPress={() => onSelect(group)}
                />
            ))}
        </ChipRow>
    );
}
