import type { LucideIcon } from 'lucide-react-native';
import Airplay from 'lucide-react-native/icons/airplay';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { t } from '@/localisation';
import type { AudioRoute } from '@/platform/audio';
import { usePlatform } from '@/platform/PlatformContext';
import { LARGE_FONT_SCALE } from '@/theme/typography';

const ROUTE_ICONS: Record<AudioRoute['type'], LucideIcon> = {
    speaker: Smartphone,
    wired: Headphones,
    usb: Usb,
    bluetooth: Bluetooth,
    airplay: Airplay,
    other: Speaker,
};

/** Opens the system's route picker, or is a plain label where there is none. */
export function OutputChip({ route }: { route: AudioRoute }): ReactNode {
    const { showRoutePicker } = usePlatform().audioOutput;
    const name = route.name ?? t(`nowPlaying.output.${route.type}`);

    return (
        <Chip
            icon={ROUTE_ICONS[route.type]}
            label={name}
            maxFontScale={LARGE_FONT_SCALE}
            aria-label={t('nowPlaying.output.label', { name })}
            onPress={showRoutePicker ?? undefined}
        />
    );
}
