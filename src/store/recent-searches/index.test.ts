import type { UnknownAction } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import {
    recentSearchesSlice,
    searchesCleared,
    searchRecorded,
    searchRemoved,
    selectRecentSearches,
} from './index';

function recordSearches(serverId: string, texts: string[]): UnknownAction[] {
    return texts.map(text => searchRecorded({ serverId, text }));
}

function getSearchesAfter(actions: UnknownAction[], serverId = 'first'): string[] {
    const recentSearches = actions.reduce(
        recentSearchesSlice.reducer,
        recentSearchesSlice.getInitialState(),
    );
    return selectRecentSearches({ recentSearches }, serverId);
}

it('keeps the last 10 searches, newest first', () => {
    expect(getSearchesAfter(recordSearches('first', [...'abcdefghijkl']))).toEqual([
        ...'lkjihgfedc',
    ]);
});

it('moves a repeated search to the top, whatever its case', () => {
    expect(getSearchesAfter(recordSearches('first', ['amos', 'honey', 'Amos']))).toEqual([
        'Amos',
        'honey',
    ]);
});

it('removes one search', () => {
    const actions = [
        ...recordSearches('first', ['amos', 'honey']),
        searchRemoved({ serverId: 'first', text: 'amos' }),
    ];

    expect(getSearchesAfter(actions)).toEqual(['honey']);
});

it.each([searchesCleared, serverRemoved])(
    'deletes the searches of one server only on $type',
    createAction => {
        const actions = [
            ...recordSearches('first', ['amos']),
            ...recordSearches('second', ['honey']),
            createAction('first'),
        ];

        expect(getSearchesAfter(actions, 'first')).toEqual([]);
        expect(getSearchesAfter(actions, 'second')).toEqual(['honey']);
    },
);
