import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsSwitchRow } from '@/components/SettingsSwitchRow';
import { t } from '@/localisation';
import { formatBitrate, formatFileSize } from '@/localisation/formatNumber';
import { ChoiceRow, type Choice } from './ChoiceRow';
import { useSettings } from './useSettings';

const BYTES_PER_HOUR_PER_KBPS = (1_000 / 8) * 3_600;

const QUALITY_CHOICES: Choice<number | null>[] = [
    {
        value: null,
        label: t('settings.quality.original'),
        description: t('settings.quality.noLimit'),
    },
    ...[20_000, 8_000, 4_000].map(bitrateKbps => ({
        value: bitrateKbps,
        label: formatBitrate(bitrateKbps),
        description: t('settings.quality.dataUse', {
            size: formatFileSize(bitrateKbps * BYTES_PER_HOUR_PER_KBPS),
        }),
    })),
];

export function PlaybackSettings(): ReactNode {
    const [settings, changeSettings] = useSettings();

    return (
        <SettingsGroup title={t('settings.playback')}>
            <ChoiceRow
                icon={Gauge}
                title={t('settings.quality.title')}
                sheetSubtitle={t('settings.quality.subtitle')}
                choices={QUALITY_CHOICES}
                value={settings.remoteBitrateCapKbps}
                onChange={remoteBitrateCapKbps => changeSettings({ remoteBitrateCapKbps })}
            />
            <SettingsSwitchRow
                icon={Zap}
                title={t('settings.directPlay.title')}
                subtitle={t(
                    settings.prefersDirectPlay
                        ? 'settings.directPlay.on'
                        : 'settings.directPlay.off',
                )}
                value={settings.prefersDirectPlay}
                onValueChange={prefersDirectPlay => changeSettings({ prefersDirectPlay })}
            />
        </SettingsGroup>
    );
}
