import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { COLLAPSE_DISTANCE } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { useIsScrolledPast } from '@/components/useIsScrolledPast';
import { t } from '@/localisation';
import type { RootNavigation } from '../navigation/types';
import { ServerChip } from '../shared/servers/ServerChip';

export function HomeActions({ hasGlow }: { hasGlow: boolean }): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const isGlowCovered = useIsScrolledPast(COLLAPSE_DISTANCE / 2);
    const isOnGlow = hasGlow && !isGlowCovered;

    return (
        <>
            <ServerChip isOnGlow={isOnGlow} />
            <IconButton
                icon={Settings}
                label={t('home.settings')}
                variant={isOnGlow ? 'glow' : 'surface'}
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );
}
