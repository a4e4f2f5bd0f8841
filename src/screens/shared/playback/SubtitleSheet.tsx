import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetNote } from '@/components/SheetNote';
import { t } from '@/localisation';
import type { ChoiceSheetProps } from './ChoiceSheetProps';
import { SubtitleOptions } from './SubtitleOptions';

export function SubtitleSheet({ choice, ...sheetProps }: ChoiceSheetProps): ReactNode {
    const { item, selection, selectSubtitleTrack } = choice;

    return (
        <Sheet title={t('player.tracks.subtitles')} subtitle={item.title} {...sheetProps}>
            <SubtitleOptions
                selection={selection}
                onSelect={track => {
                    selectSubtitleTrack(track);
                    sheetProps.onClose();
                }}
            />
            {item.type === 'episode' && (
                <SheetNote>{t('player.tracks.keptForNextEpisode')}</SheetNote>
            )}
        </Sheet>
    );
}
