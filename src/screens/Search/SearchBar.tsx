import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useActiveServer } from '../shared/servers/ActiveServerContext';

const Row = styled.View<{ $hasButton: boolean }>`
    padding: ${SPACING.xxs}px ${({ $hasButton }) => ($hasButton ? SPACING.xs : SCREEN_MARGIN)}px 0
        ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: flex-start;
`;

const Field = styled.View`
    flex: 1;
`;

const CancelButton = styled(Button)`
    margin-top: ${SPACING.xxs}px;
`;

interface SearchBarProps {
    input: string;
    error: string | null;
    hasCancelButton: boolean;
    onInputChange(input: string): void;
    onFocusChange(isFocused: boolean): void;
    onSubmit(): void;
}

export function SearchBar({
    input,
    error,
    hasCancelButton,
    onInputChange,
    onFocusChange,
    onSubmit,
}: SearchBarProps): ReactNode {
    const serverName = useActiveServer().name;
    const inputRef = useRef<TextInput>(null);

    function cancelSearch(): void {
        onInputChange('');
        inputRef.current?.blur();
    }

    return (
        <Row $hasButton={hasCancelButton}>
            <Field>
                <SearchField
                    ref={inputRef}
                    label={t('search.fieldLabel', { serverName })}
                    value={input}
                    error={error}
                    onChangeText={onInputChange}
                    onFocus={() => onFocusChange(true)}
                    onBlur={() => onFocusChange(false)}
                    onSubmitEditing={onSubmit}
                />
            </Field>
            {hasCancelButton && (
                <CancelButton
                    variant="text"
                    size="small"
                    label={t('common.cancel')}
                    onPress={cancelSearch}
                />
            )}
        </Row>
    );
}
