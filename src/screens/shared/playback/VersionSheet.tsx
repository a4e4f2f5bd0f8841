import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Sheet } from '@/components/Sheet';
import { SheetNote } from '@/components/SheetNote';
import { SheetOptionRow } from '@/components/SheetOptionRow';
import { t } from '@/localisation';
import type { ChoiceSheetProps } from './ChoiceSheetProps';
import { describeFile, describeVideoFormat } from './describeFormats';

export function VersionSheet({ choice, ...sheetProps }: ChoiceSheetProps): ReactNode {
    const { item, versions, selection, getDecision, selectVersion } = choice;
    const options = versions.map(version => ({ version, ...getDecision(version) }));
    const convertsDolbyVision = options.some(
        ({ mode, reason }) => mode === 'transcode' && reason === 'dolbyVisionUnsupported',
    );

    return (
        <Sheet title={t('player.tracks.version')} subtitle={item.title} {...sheetProps}>
            <View role="radiogroup" aria-label={t('player.tracks.version')}>
                {options.map(({ version, mode }) => (
                    <SheetOptionRow
                        key={version.id}
                        title={describeVideoFormat(version)}
                        subtitle={describeFile(version)}
                        trailing={<Badge variant="neutral" label={t(`player.modes.${mode}`)} />}
                        isSelected={version.id === selection.version.id}
                        onPress={() => {
                            selectVersion(version);
                            sheetProps.onClose();
                        }}
                    />
                ))}
            </View>
            {convertsDolbyVision && <SheetNote>{t('player.tracks.dolbyVisionNote')}</SheetNote>}
        </Sheet>
    );
}
