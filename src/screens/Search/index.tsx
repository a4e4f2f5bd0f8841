import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { SearchGroup } from '@/domain/items';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store/hooks';
import { searchRecorded } from '@/store/recent-searches';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { ServerStatusBanner } from '../shared/servers/ServerStatusBanner';
import { GroupChips } from './GroupChips';
import { MAX_SEARCH_LENGTH, parseSearchText } from './parseSearchText';
import { RecentSearches } from './RecentSearches';
import { ResultGroups } from './ResultGroups';
import { SearchBar } from './SearchBar';
import { useSearchResults } from './useSearchResults';

const styles = StyleSheet.create({
    banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xxs },
});

export function SearchScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const scrollRef = useRef<ScrollView>(null);
    const [input, setInput] = useState('');
    const [isFocused, setIsFocused] = useState(false);
    const [selectedGroup, setSelectedGroup] = useState<SearchGroup | null>(null);
    const parsed = parseSearchText(input);
    const text = parsed.status === 'valid' ? parsed.text : null;
    const results = useSearchResults(text);
    const hasResults = text !== null && (results.isLoading || results.itemsByGroup.size > 0);
    const isSearching = isFocused || input !== '';
    useScrollToTop(scrollRef);

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [text, selectedGroup]);

    function changeInput(nextInput: string): void {
        setInput(nextInput);
        if (nextInput === '') {
            setSelectedGroup(null);
        }
    }

    function recordSearch(searchText: string | null): void {
        Keyboard.dismiss();
        if (searchText !== null) {
            dispatch(searchRecorded({ serverId, text: searchText }));
        }
    }

    function repeatSearch(searchText: string): void {
        setInput(searchText);
        recordSearch(searchText);
    }

    const header = (
        <LargeTitleBar title={t('tabs.search')} isTitleHidden={isSearching}>
            <SearchBar
                input={input}
                error={
                    parsed.status === 'tooLong'
                        ? t('search.tooLong', { maxLength: MAX_SEARCH_LENGTH })
                        : null
                }
                hasCancelButton={isSearching}
                onInputChange={changeInput}
                onFocusChange={setIsFocused}
                onSubmit={() => recordSearch(text)}
            />
            {hasResults && <GroupChips selectedGroup={selectedGroup} onSelect={setSelectedGroup} />}
        </LargeTitleBar>
    );

    return (
        <Screen header={header}>
            <ScreenScrollView
                ref={scrollRef}
                keyboardDismissMode="on-drag"
                automaticallyAdjustKeyboardInsets
            >
                <ServerStatusBanner
                    offlineMessage={t('search.offlineMessage')}
                    style={styles.banner}
                />
                {text === null ? (
                    <RecentSearches onSelect={repeatSearch} />
                ) : (
                    <ResultGroups
                        results={results}
                        selectedGroup={selectedGroup}
                        onSelectGroup={setSelectedGroup}
                        onOpenResult={() => recordSearch(text)}
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
