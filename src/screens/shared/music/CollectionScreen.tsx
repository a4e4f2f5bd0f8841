import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useScreenScrollY } from '@/components/ScreenContext';
import type { ImagePath } from '@/domain/items';
import { t } from '@/localisation';
import { COVER_SIZE } from './CollectionHeader';

/** It ends at the Play and Shuffle buttons, whose surface it would otherwise match. */
const GLOW_HEIGHT = 460;

const styles = StyleSheet.create({
    glow: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

/** It scrolls away with the cover, but stays at the top edge during an overscroll. */
function ScrollingGlow({ path }: { path: ImagePath | null }): ReactNode {
    const scrollY = useScreenScrollY();
    const position = useAnimatedStyle(() => ({
        transform: [{ translateY: -Math.max(scrollY.get(), 0) }],
    }));

    return (
        <Animated.View style={[styles.glow, position]}>
            <BlurredArtwork path={path} height={GLOW_HEIGHT} />
        </Animated.View>
    );
}

interface CollectionScreenProps {
    title?: string;
    coverPath?: ImagePath | null;
    onOpenMenu?(): void;
    children: ReactNode;
}

/** The frame of an album, a playlist or Favorites, whose content starts with a `CollectionHeader`. */
export function CollectionScreen({
    title,
    coverPath = null,
    onOpenMenu,
    children,
}: CollectionScreenProps): ReactNode {
    const navigation = useNavigation();
    const buttonVariant = coverPath === null ? 'surface' : 'glow';

    return (
        <Screen
            background={<ScrollingGlow path={coverPath} />}
            header={
                <NavigationBar
                    title={title}
                    buttonVariant={buttonVariant}
                    revealOffset={COVER_SIZE}
                    onBack={navigation.goBack}
                    actions={
                        onOpenMenu && (
                            <IconButton
                                icon={Ellipsis}
                                label={t('common.more')}
                                variant={buttonVariant}
                                onPress={onOpenMenu}
                            />
                        )
                    }
                />
            }
        >
            {children}
        </Screen>
    );
}
