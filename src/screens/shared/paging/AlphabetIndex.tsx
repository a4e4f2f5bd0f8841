import { useState, type ReactNode } from 'react';
import type { AccessibilityActionEvent, StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { INDEX_LETTERS } from '@/domain/library';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

export const INDEX_WIDTH = 28;
const LETTER_HEIGHT = 16;
const MAX_HEIGHT = LETTER_HEIGHT * INDEX_LETTERS.length;
/** Below this height the letters would touch, so every second one is hidden. */
const MIN_LEGIBLE_LETTER_HEIGHT = 11;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const Area = styled.View`
    position: absolute;
    right: 0;
    justify-content: center;
    pointer-events: box-none;
`;

const Column = styled.View`
    flex: 1;
    width: ${MIN_TOUCH_SIZE}px;
    max-height: ${MAX_HEIGHT}px;
    align-items: flex-end;
`;

const Cell = styled.View`
    flex: 1;
    width: ${INDEX_WIDTH}px;
    align-items: center;
    justify-content: center;
`;

const Circle = styled.View<{ $isCurrent: boolean }>`
    width: ${LETTER_HEIGHT}px;
    height: ${LETTER_HEIGHT}px;
    align-items: center;
    justify-content: center;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme, $isCurrent }) => ($isCurrent ? theme.colors.accent : 'transparent')};
`;

interface AlphabetIndexProps {
    letters: string[];
    currentLetter: string | null;
    onSelect(letter: string): void;
    /** Gives the `top` and `bottom` of the area in which the letters are centered. */
    style: StyleProp<ViewStyle>;
}

export function AlphabetIndex({
    letters,
    currentLetter,
    onSelect,
    style,
}: AlphabetIndexProps): ReactNode {
    const [height, setHeight] = useState(MAX_HEIGHT);
    const letterHeight = height / letters.length;
    const letterStep = letterHeight < MIN_LEGIBLE_LETTER_HEIGHT ? 2 : 1;

    function getLetterAt(index: number): string {
        return letters[Math.min(Math.max(Math.floor(index), 0), letters.length - 1)] ?? '#';
    }

    const pan = usePanGesture({
        testID: 'alphabetIndex',
        runOnJS: true,
        minDistance: 0,
        onBegin: ({ y }) => onSelect(getLetterAt(y / letterHeight)),
        onUpdate: ({ y }) => {
            const letter = getLetterAt(y / letterHeight);
            if (letter !== currentLetter) {
                onSelect(letter);
            }
        },
    });

    function selectAdjacentLetter({ nativeEvent }: AccessibilityActionEvent): void {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        onSelect(getLetterAt(letters.indexOf(currentLetter ?? '') + step));
    }

    return (
        <Area style={style}>
            <GestureDetector gesture={pan}>
                <Column
                    accessible
                    collapsable={false}
                    role="slider"
                    aria-label={t('library.index')}
                    aria-valuetext={currentLetter ?? undefined}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={selectAdjacentLetter}
                    onLayout={({ nativeEvent: { layout } }) =>
                        setHeight(layout.height || MAX_HEIGHT)
                    }
                >
                    {letters.map((letter, index) => {
                        const isCurrent = letter === currentLetter;
                        return (
                            <Cell key={letter}>
                                {(isCurrent || index % letterStep === 0) && (
                                    <Circle $isCurrent={isCurrent}>
                                        <Text
                                            variant="micro"
                                            color={isCurrent ? 'onAccent' : 'textSecondary'}
                                            allowFontScaling={false}
                                        >
                                            {letter}
                                        </Text>
                                    </Circle>
                                )}
                            </Cell>
                        );
                    })}
                </Column>
            </GestureDetector>
        </Area>
    );
}
