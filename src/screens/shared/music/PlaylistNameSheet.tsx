import { useRef, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import type { ModalControlProps } from '@/components/ModalLayer';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { t } from '@/localisation';
import { getErrorKind } from '@/media-servers/MediaServerError';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { normalizeText } from '@/utility/normalizeText';
import { getPlaylistNameError } from './playlistName';

const NameField = styled(TextField)`
    padding: ${SPACING.xxs}px ${SCREEN_MARGIN}px;
`;

interface PlaylistNameSheetProps extends ModalControlProps {
    title: string;
    subtitle?: string;
    submitLabel: string;
    initialName: string;
    /** The sheet closes when it resolves, and shows the error beside the field when it rejects. */
    onSubmit(name: string): Promise<unknown>;
}

/** Text typed before the sheet was dismissed is still there when it opens again. */
export function PlaylistNameSheet({
    submitLabel,
    initialName,
    onSubmit,
    ...sheetProps
}: PlaylistNameSheetProps): ReactNode {
    const [draft, setDraft] = useState<{ initialName: string; text: string } | null>(null);
    const [error, setError] = useState<string | null>(null);
    const [isSaving, setIsSaving] = useState(false);
    // Two taps can arrive before `isSaving` is rendered.
    const isSavingRef = useRef(false);
    const text = draft?.initialName === initialName ? draft.text : initialName;

    async function submitName(): Promise<void> {
        const name = normalizeText(text);
        const nameError = getPlaylistNameError(name);
        setError(nameError);
        if (nameError !== null || isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        setIsSaving(true);
        try {
            await onSubmit(name);
            sheetProps.onClose();
        } catch (failure) {
            setError(t(`errors.${getErrorKind(failure)}`));
            resetSaving();
        }
    }

    function resetSaving(): void {
        isSavingRef.current = false;
        setIsSaving(false);
    }

    function handleClosed(): void {
        if (isSavingRef.current) {
            setDraft(null);
        }
        resetSaving();
        setError(null);
        sheetProps.onClosed?.();
    }

    return (
        <Sheet
            {...sheetProps}
            onClosed={handleClosed}
            footer={<Button label={submitLabel} isLoading={isSaving} onPress={submitName} />}
        >
            <NameField
                label={t('music.playlists.name')}
                value={text}
                error={error}
                autoFocus
                autoCapitalize="words"
                returnKeyType="done"
                submitBehavior="submit"
                onChangeText={newText => {
                    setDraft({ initialName, text: newText });
                    setError(null);
                }}
                onSubmitEditing={submitName}
            />
        </Sheet>
    );
}
