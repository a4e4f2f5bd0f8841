import type { UnknownAction } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import {
    DEFAULT_LIST_OPTIONS,
    libraryPreferencesSlice,
    librarySelected,
    listOptionsChanged,
    selectLibraryId,
    selectListOptions,
    type ListOptions,
} from './index';

const YEAR_OPTIONS: ListOptions = { ...DEFAULT_LIST_OPTIONS, sortField: 'year' };
const SORT_BY_YEAR = listOptionsChanged({
    serverId: 'first',
    libraryId: '1',
    options: YEAR_OPTIONS,
});

function getStateAfter(...actions: UnknownAction[]) {
    const { reducer, getInitialState } = libraryPreferencesSlice;
    return { libraryPreferences: actions.reduce(reducer, getInitialState()) };
}

it('keeps list options per library', () => {
    const state = getStateAfter(SORT_BY_YEAR);

    expect(selectListOptions(state, 'first', '1')).toEqual(YEAR_OPTIONS);
    expect(selectListOptions(state, 'first', '2')).toEqual(DEFAULT_LIST_OPTIONS);
});

it('does not apply options to the same library id of another saved server', () => {
    expect(selectListOptions(getStateAfter(SORT_BY_YEAR), 'second', '1')).toEqual(
        DEFAULT_LIST_OPTIONS,
    );
});

it('keeps the selected video library when a music library is selected', () => {
    const state = getStateAfter(
        librarySelected({ serverId: 'first', category: 'video', libraryId: '1' }),
        librarySelected({ serverId: 'first', category: 'music', libraryId: '3' }),
    );

    expect(selectLibraryId(state, 'first', 'video')).toBe('1');
});

it('deletes the preferences of a removed server', () => {
    expect(getStateAfter(SORT_BY_YEAR, serverRemoved('first'))).toEqual(getStateAfter());
});
