import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsSwitchRow } from '@/components/SettingsSwitchRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SheetController } from '@/components/useSheet';
import type { Library, SortDirection } from '@/domain/library';
import { t } from '@/localisation';
import { itemCountQuery } from '@/store/api/library';
import { useServerQuery } from '@/store/api/useServerQuery';
import type { ListOptions } from '@/store/library-preferences';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useIsOnline } from '../servers/ActiveServerContext';
import { GenreChips } from './GenreChips';
import { formatItemCount, formatSortDirection } from './listLabels';
import { applySortField, createListQuery, getContentType, getSortFields } from './listQuery';
import type { ListOptionsState } from './useListOptions';

const SORT_DIRECTIONS: SortDirection[] = ['ascending', 'descending'];

const Fields = styled.View`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px ${SPACING.sm}px;
    gap: ${SPACING.lg}px;
`;

const Field = styled.View`
    gap: ${SPACING.xs}px;
`;

const Label = styled(Text).attrs({ variant: 'footnote', weight: 'medium', color: 'textSecondary' })`
    padding: 0 ${SPACING.xxs}px;
`;

interface ListOptionsSheetProps extends ListOptionsState {
    sheet: SheetController;
    library: Library;
}

function useApplyLabel(library: Library, options: ListOptions, isVisible: boolean): string {
    const contentType = getContentType(library);
    // The order does not change the count, so a fixed one avoids a request.
    const countQuery = createListQuery(library.id, contentType, {
        ...options,
        sortField: 'title',
        sortDirection: 'ascending',
    });
    const isCounted = useIsOnline() && isVisible;
    const itemCount = useServerQuery(itemCountQuery, isCounted ? countQuery : skipToken).data;

    return itemCount === undefined
        ? t('library.options.show')
        : t('library.options.showCount', { items: formatItemCount(contentType, itemCount) });
}

/** Edits a draft, which its button applies and closing discards. */
export function ListOptionsSheet({
    sheet,
    library,
    options,
    saveOptions,
}: ListOptionsSheetProps): ReactNode {
    const [editedOptions, setDraft] = useState<ListOptions | null>(null);
    const draft = editedOptions ?? options;
    const applyLabel = useApplyLabel(library, draft, sheet.isVisible);

    function closeSheet(): void {
        sheet.close(() => setDraft(null));
    }

    function applyDraft(): void {
        saveOptions(draft);
        closeSheet();
    }

    return (
        <Sheet
            {...sheet.props}
            title={t('library.options.title')}
            onClose={closeSheet}
            footer={<Button label={applyLabel} onPress={applyDraft} />}
        >
            <Fields>
                <Field>
                    <Label>{t('library.options.sortBy')}</Label>
                    <SegmentedControl
                        label={t('library.options.sortBy')}
                        options={getSortFields(library).map(value => ({
                            value,
                            label: t(`library.sortFields.${value}`),
                        }))}
                        value={draft.sortField}
                        onChange={sortField => setDraft(applySortField(draft, sortField))}
                    />
                    <SegmentedControl
                        label={t('library.options.order')}
                        options={SORT_DIRECTIONS.map(value => ({
                            value,
                            label: formatSortDirection(draft.sortField, value),
                        }))}
                        value={draft.sortDirection}
                        onChange={sortDirection => setDraft({ ...draft, sortDirection })}
                    />
                </Field>
                {library.type !== 'music' && (
                    <SettingsGroup>
                        <SettingsSwitchRow
                            title={t('library.options.unwatchedOnly')}
                            value={draft.isUnwatchedOnly}
                            onValueChange={isUnwatchedOnly =>
                                setDraft({ ...draft, isUnwatchedOnly })
                            }
                        />
                    </SettingsGroup>
                )}
                <Field>
                    <Label>{t('library.options.genre')}</Label>
                    <GenreChips
                        library={library}
                        selectedGenre={draft.genre}
                        onSelect={genre => setDraft({ ...draft, genre })}
                    />
                </Field>
            </Fields>
        </Sheet>
    );
}
