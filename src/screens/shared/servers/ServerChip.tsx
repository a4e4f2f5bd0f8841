import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { StatusDot } from '@/components/StatusDot';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { LARGE_FONT_SCALE } from '@/theme/typography';
import { useActiveServer } from './ActiveServerContext';
import { ServerSwitcher } from './ServerSwitcher';

/** Names the active server and opens the Server Switcher. */
export function ServerChip({ isOnGlow }: { isOnGlow?: boolean }): ReactNode {
    const { name, status } = useActiveServer();
    const switcher = useSheet();

    return (
        <>
            <Chip
                label={name}
                aria-label={t('servers.chipLabel', { name, status: t(`servers.status.${status}`) })}
                leading={<StatusDot status={status} />}
                trailingIcon={ChevronDown}
                maxFontScale={LARGE_FONT_SCALE}
                isOnGlow={isOnGlow}
                onPress={switcher.open}
            />
            <ServerSwitcher sheet={switcher} />
        </>
    );
}
