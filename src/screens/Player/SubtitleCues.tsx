import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { createCueLookup, getCueText, type SubtitleCue } from '@/playback/timed-text/subtitleCue';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { RADIUS, SPACING } from '@/theme/layout';
import { usePlayer, usePosition } from './PlayerContext';

/** Fractions of the window's height, so that subtitles keep their size relative to the picture. */
const FONT_SIZE_RATIOS = { small: 0.04, medium: 0.049, large: 0.064 };
const MAX_REFERENCE_HEIGHT = 640;
const LINE_HEIGHT_RATIO = 1.3;

const Area = styled.View`
    position: absolute;
    top: 0;
    right: 0;
    bottom: ${SPACING.sm}px;
    left: 0;
    justify-content: space-between;
    pointer-events: none;
`;

const Group = styled.View`
    align-items: center;
    gap: ${SPACING.xxs}px;
`;

const Plate = styled.View`
    max-width: 90%;
    padding: 3px 10px;
    border-radius: ${RADIUS.sm}px;
    background-color: ${({ theme }) => theme.colors.scrim};
`;

const Italic = styled.Text`
    font-family: Inter-MediumItalic;
`;

function Cue({ cue, fontSize }: { cue: SubtitleCue; fontSize: number }): ReactNode {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

    return (
        <Plate>
            <Text
                weight="medium"
                align="center"
                allowFontScaling={false}
                style={{ fontSize, lineHeight }}
            >
                {cue.spans.map(({ text, isItalic }, index) =>
                    isItalic ? <Italic key={index}>{text}</Italic> : text,
                )}
            </Text>
        </Plate>
    );
}

export function SubtitleCues({ cues }: { cues: SubtitleCue[] }): ReactNode {
    const { subtitleOffsetMs } = usePlayer().viewOptions;
    const { subtitleSize } = useAppSelector(selectSettings);
    const referenceHeight = Math.min(useWindowDimensions().height, MAX_REFERENCE_HEIGHT);
    const fontSize = Math.round(referenceHeight * FONT_SIZE_RATIOS[subtitleSize]);
    const findCues = useMemo(() => createCueLookup(cues), [cues]);
    const activeCues = usePosition(({ positionMs }) => findCues(positionMs - subtitleOffsetMs));

    const renderCue = (cue: SubtitleCue): ReactNode => (
        <Cue key={getCueText(cue)} cue={cue} fontSize={fontSize} />
    );

    return (
        <Area>
            <Group>{activeCues.filter(cue => cue.isTop).map(renderCue)}</Group>
            <Group>{activeCues.filter(cue => !cue.isTop).map(renderCue)}</Group>
        </Area>
    );
}
