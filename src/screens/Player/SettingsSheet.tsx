import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Gauge from 'lucide-react-native/icons/gauge';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { ModalControlProps } from '@/components/ModalLayer';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SheetNote } from '@/components/SheetNote';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import { t } from '@/localisation';
import { formatBitrate } from '@/localisation/formatNumber';
import type { Quality } from '@/playback/decidePlaybackMode';
import { getQualityOptions } from '@/playback/video/alternatives';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, settingsChanged } from '@/store/settings';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { formatSeconds, formatSigned } from './formatOffset';
import { usePlayer } from './PlayerContext';
import { SheetColumns, SheetHeading } from './SheetColumns';
import { Stepper } from './Stepper';

const RATE_RANGE = { min: 0.5, max: 2, step: 0.25 };
const SUBTITLE_OFFSET_RANGE_MS = { min: -60_000, max: 60_000, step: 100 };
const SUBTITLE_SIZES = ['small', 'medium', 'large'] as const;

const Control = styled.View`
    padding: 0 ${SCREEN_MARGIN}px ${SPACING.md}px;
`;

function formatQuality(quality: Quality): string {
    return typeof quality === 'number' ? formatBitrate(quality) : t(`player.settings.${quality}`);
}

function QualityOptions(): ReactNode {
    const { controller, session } = usePlayer();

    return (
        <>
            <SheetHeading icon={MonitorPlay} title={t('player.settings.quality')} />
            <View role="radiogroup" aria-label={t('player.settings.quality')}>
                {getQualityOptions(session).map(quality => (
                    <SheetOptionRow
                        key={quality}
                        title={formatQuality(quality)}
                        isSelected={quality === session.quality}
                        onPress={() => controller.selectQuality(quality)}
                    />
                ))}
            </View>
        </>
    );
}

function SpeedSetting(): ReactNode {
    const { viewOptions, changeViewOptions } = usePlayer();

    return (
        <>
            <SheetHeading icon={Gauge} title={t('player.settings.speed')} />
            <Control>
                <Stepper
                    value={viewOptions.rate}
                    range={RATE_RANGE}
                    valueText={t('player.settings.speedValue', {
                        value: viewOptions.rate.toLocaleString(),
                    })}
                    decrementLabel={t('player.settings.playSlower')}
                    incrementLabel={t('player.settings.playFaster')}
                    onChange={rate => changeViewOptions({ rate })}
                />
            </Control>
        </>
    );
}

function SubtitleSettings(): ReactNode {
    const dispatch = useAppDispatch();
    const { subtitleSize } = useAppSelector(selectSettings);
    const { session, viewOptions, changeViewOptions } = usePlayer();
    const offsetMs = viewOptions.subtitleOffsetMs;
    const delivery = session.stream?.subtitleDelivery ?? 'none';

    if (delivery !== 'none' && delivery !== 'text') {
        return <SheetNote>{t('player.settings.subtitlesFixed')}</SheetNote>;
    }

    return (
        <>
            <SheetHeading icon={ALargeSmall} title={t('player.settings.subtitleSize')} />
            <Control>
                <SegmentedControl
                    label={t('player.settings.subtitleSize')}
                    options={SUBTITLE_SIZES.map(value => ({
                        value,
                        label: t(`player.settings.sizes.${value}`),
                    }))}
                    value={subtitleSize}
                    onChange={size => dispatch(settingsChanged({ subtitleSize: size }))}
                />
            </Control>
            <SheetHeading icon={Timer} title={t('player.settings.subtitleOffset')} />
            <Control>
                <Stepper
                    value={offsetMs}
                    range={SUBTITLE_OFFSET_RANGE_MS}
                    valueText={
                        offsetMs === 0 ? formatSeconds(0) : formatSigned(offsetMs, formatSeconds)
                    }
                    decrementLabel={t('player.settings.showEarlier')}
                    incrementLabel={t('player.settings.showLater')}
                    onChange={subtitleOffsetMs => changeViewOptions({ subtitleOffsetMs })}
                />
            </Control>
        </>
    );
}

export function SettingsSheet(sheetProps: ModalControlProps): ReactNode {
    return (
        <Sheet title={t('player.settings.title')} {...sheetProps}>
            <SheetColumns
                first={<QualityOptions />}
                second={
                    <>
                        <SpeedSetting />
                        <SubtitleSettings />
                    </>
                }
            />
        </Sheet>
    );
}
