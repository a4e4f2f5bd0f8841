import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { COLLAPSE_DISTANCE } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { useIsScrolledPast } from '@/components/useIsScrolledPast';
import { t } from '@/localisation';
import type { RootNavigation } from '../navigation/types';
import { WatchedButton } from './WatchedButton';

interface DetailBarProps {
    title: string;
    revealOffset: number;
    /** What the buttons lie on until the bar appears. */
    backdropType: 'artwork' | 'glow';
    isWatched: boolean;
    onToggleWatched(): void;
    onOpenMenu?(): void;
    children?: ReactNode;
}

export function DetailBar({
    title,
    revealOffset,
    backdropType,
    isWatched,
    onToggleWatched,
    onOpenMenu,
    children,
}: DetailBarProps): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const variant = useIsScrolledPast(revealOffset + COLLAPSE_DISTANCE / 2)
        ? 'surface'
        : backdropType;

    const actions = (
        <>
            <WatchedButton isWatched={isWatched} variant={variant} onPress={onToggleWatched} />
            {onOpenMenu && (
                <IconButton
                    icon={Ellipsis}
                    label={t('common.more')}
                    variant={variant}
                    onPress={onOpenMenu}
                />
            )}
        </>
    );

    return (
        <NavigationBar
            title={title}
            revealOffset={revealOffset}
            buttonVariant={variant}
            actions={actions}
            onBack={navigation.goBack}
        >
            {children}
        </NavigationBar>
    );
}
