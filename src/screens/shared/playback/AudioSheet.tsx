import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetNote } from '@/components/SheetNote';
import { t } from '@/localisation';
import type { ChoiceSheetProps } from './ChoiceSheetProps';
import { AudioOptions } from './AudioOptions';

export function AudioSheet({ choice, ...sheetProps }: ChoiceSheetProps): ReactNode {
    const { item, selection, selectAudioTrack } = choice;

    return (
        <Sheet title={t('player.tracks.audio')} subtitle={item.title} {...sheetProps}>
            <AudioOptions
                selection={selection}
                onSelect={track => {
                    selectAudioTrack(track);
                    sheetProps.onClose();
                }}
            />
            {item.type === 'episode' && (
                <SheetNote>{t('player.tracks.keptForNextEpisode')}</SheetNote>
            )}
        </Sheet>
    );
}
