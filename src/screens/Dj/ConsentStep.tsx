import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { Button } from '@/components/Button';
import { useBarTopPadding } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import type { ImagePath } from '@/domain/items';
import { t } from '@/localisation';
import { djConsentGiven } from '@/store/dj';
import { useAppDispatch } from '@/store/hooks';
import { SPACING } from '@/theme/layout';
import type { RootNavigation } from '../navigation/types';
import { DJ_PRIVACY_POINTS } from '../shared/privacy/djPrivacyPoints';
import { PrivacyPoints } from '../shared/privacy/PrivacyPoints';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { CoverFan } from './CoverFan';

const Introduction = styled.View`
    padding: ${SPACING.lg}px ${SPACING.xs}px ${SPACING.md}px;
    gap: 6px;
`;

// The buttons scroll with the note, so that they never cover a part of it.
const Actions = styled.View`
    margin: auto 0 -${SPACING.sm}px;
    padding-top: ${SPACING.md}px;
    gap: ${SPACING.xxs}px;
`;

export function ConsentStep({ coverPaths }: { coverPaths: ImagePath[] }): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const paddingTop = useBarTopPadding() + SPACING.md;

    return (
        <Screen
            header={null}
            background={<BlurredArtwork path={coverPaths[0] ?? null} height={320} />}
        >
            <ScreenScrollView isBounded contentContainerStyle={{ paddingTop }}>
                <CoverFan paths={coverPaths} size={120} />
                <Introduction>
                    <Text role="heading" variant="title" align="center">
                        {t('dj.consent.title')}
                    </Text>
                    <Text color="textSecondary" align="center">
                        {t('dj.consent.message')}
                    </Text>
                </Introduction>
                <PrivacyPoints points={DJ_PRIVACY_POINTS} />
                <Actions>
                    <Button
                        label={t('dj.consent.accept')}
                        onPress={() =>
                            dispatch(djConsentGiven({ serverId, consentedAt: Date.now() }))
                        }
                    />
                    <Button
                        variant="text"
                        label={t('dj.consent.decline')}
                        onPress={() => navigation.navigate('HomeTab')}
                    />
                </Actions>
            </ScreenScrollView>
        </Screen>
    );
}
