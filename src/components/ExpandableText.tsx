import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '@/localisation';
import { getHitSlop } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpandableTextProps {
    text: string;
    /** The number of lines until it is pressed. */
    lineCount?: number;
    style?: StyleProp<ViewStyle>;
}

export function ExpandableText({ text, lineCount = 3, style }: ExpandableTextProps): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <Touchable
            aria-expanded={isExpanded}
            accessibilityHint={isExpanded ? undefined : t('common.expandText')}
            hitSlop={getHitSlop(TEXT_STYLES.body.lineHeight)}
            onPress={() => setIsExpanded(!isExpanded)}
            style={style}
        >
            <Text color="textSecondary" numberOfLines={isExpanded ? undefined : lineCount}>
                {text}
            </Text>
        </Touchable>
    );
}
