import type { ReactNode } from 'react';
import { ExpandableText } from '@/components/ExpandableText';
import { Block } from './Block';

interface OverviewProps {
    text: string | null;
    lineCount?: number;
}

export function Overview({ text, lineCount }: OverviewProps): ReactNode {
    return text ? (
        <Block>
            <ExpandableText text={text} lineCount={lineCount} />
        </Block>
    ) : null;
}
