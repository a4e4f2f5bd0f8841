import { useScrollToTop } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useContext, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { BottomInsetContext } from '@/components/BottomInsetContext';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { DjFailure } from '@/dj/DjError';
import { PLAYLIST_LENGTHS, type DjRequest } from '@/dj/DjRequest';
import { isPromptValid } from '@/dj/prompt';
import { t } from '@/localisation';
import { formatCount } from '@/localisation/formatNumber';
import type { DjResult } from '@/store/dj';
import { SPACING } from '@/theme/layout';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { DjTitleBar } from './DjTitleBar';
import { LastPlaylistCard } from './LastPlaylistCard';
import { PromptBanners } from './PromptBanners';
import { PromptField } from './PromptField';
import { SuggestionGrid } from './SuggestionGrid';
import type { Suggestion } from './suggestions';
import { useInternetConnection } from './useInternetConnection';

const LENGTH_OPTIONS = PLAYLIST_LENGTHS.map(value => ({
    value,
    label: formatCount('track', value),
}));

const KeyboardSafeArea = styled.KeyboardAvoidingView`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

const Form = styled.View`
    padding-top: ${SPACING.xxs}px;
    gap: ${SPACING.sm}px;
`;

const Label = styled(Text).attrs({ variant: 'footnote', weight: 'medium', color: 'textSecondary' })`
    margin: ${SPACING.xs}px ${SPACING.xxs}px -${SPACING.xxs}px;
`;

const Note = styled(Text)`
    margin: auto 0 -${SPACING.lg}px;
    padding-top: ${SPACING.md}px;
`;

interface PromptStepProps {
    draft: DjRequest;
    suggestions: Suggestion[];
    failure: DjFailure | null;
    lastResult: DjResult | null;
    onChange(draft: DjRequest): void;
    onBuild(): void;
    onOpenResult(): void;
}

export function PromptStep({
    draft,
    suggestions,
    failure,
    lastResult,
    onChange,
    onBuild,
    onOpenResult,
}: PromptStepProps): ReactNode {
    const internet = useInternetConnection();
    const canBuild = useIsOnline() && internet.isConnected && isPromptValid(draft.prompt);
    const bottomInset = useContext(BottomInsetContext);
    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);

    function selectSuggestion(prompt: string): void {
        onChange({ ...draft, prompt });
        scrollRef.current?.scrollTo({ y: 0 });
    }

    return (
        // The keyboard covers the tab bar, which the footer already clears.
        <KeyboardSafeArea behavior="padding" keyboardVerticalOffset={-bottomInset}>
            <Screen
                header={<DjTitleBar />}
                background={
                    <BlurredArtwork path={suggestions[0]?.coverPath ?? null} height={280} />
                }
                footer={
                    <Button
                        icon={Sparkles}
                        label={t('dj.prompt.build')}
                        isDisabled={!canBuild}
                        onPress={onBuild}
                    />
                }
            >
                <ScreenScrollView ref={scrollRef} isBounded keyboardDismissMode="on-drag">
                    <Form>
                        <Text variant="label" weight="regular" color="textSecondary">
                            {t('dj.prompt.introduction')}
                        </Text>
                        <PromptField
                            value={draft.prompt}
                            onChangeText={prompt => onChange({ ...draft, prompt })}
                        />
                        <PromptBanners failure={failure} internet={internet} />
                        {lastResult && (
                            <LastPlaylistCard result={lastResult} onPress={onOpenResult} />
                        )}
                        <Label role="heading">{t('dj.suggestions.heading')}</Label>
                        <SuggestionGrid suggestions={suggestions} onSelect={selectSuggestion} />
                        <Label aria-hidden>{t('dj.prompt.length')}</Label>
                        <SegmentedControl
                            label={t('dj.prompt.length')}
                            options={LENGTH_OPTIONS}
                            value={draft.playlistLength}
                            onChange={playlistLength => onChange({ ...draft, playlistLength })}
                        />
                    </Form>
                    <Note variant="caption" color="textSecondary" align="center">
                        {t('dj.prompt.note')}
                    </Note>
                </ScreenScrollView>
            </Screen>
        </KeyboardSafeArea>
    );
}
