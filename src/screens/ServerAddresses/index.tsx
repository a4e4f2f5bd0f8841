import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import { useEffect, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/ToastContext';
import { useSheet } from '@/components/useSheet';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServer } from '@/store/servers';
import { SPACING } from '@/theme/layout';
import type { RootNavigation, ScreenProps } from '../navigation/types';
import { ADDRESS_TYPES, useAddressForm } from './useAddressForm';

const FIELD_ICONS = { local: House, remote: Globe };

const Fields = styled.View`
    gap: ${SPACING.md}px;
`;

function AddressForm({ server }: { server: Server }): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const showToast = useToast();
    const form = useAddressForm(server);
    const discardDialog = useSheet();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(form.hasChanges, ({ data }) => {
        setBlockedAction(data.action);
        discardDialog.open();
    });

    useEffect(() => {
        if (form.status === 'saved') {
            showToast({ message: t('settings.addresses.saved'), tone: 'success' });
            navigation.goBack();
        }
    }, [form.status, navigation, showToast]);

    return (
        <FormScreen
            title={t('settings.addresses.title')}
            subtitle={t('settings.addresses.subtitle')}
            onBack={navigation.goBack}
        >
            <Fields>
                {ADDRESS_TYPES.map(type => (
                    <TextField
                        key={type}
                        label={t(`settings.addresses.${type}`)}
                        placeholder={t(`settings.addresses.${type}Placeholder`)}
                        icon={FIELD_ICONS[type]}
                        value={form.texts[type]}
                        error={form.results?.[type].error ?? undefined}
                        editable={form.status === 'editing'}
                        inputMode="url"
                        textContentType="URL"
                        autoCapitalize="none"
                        autoCorrect={false}
                        onChangeText={text => form.setText(type, text)}
                        onSubmitEditing={form.save}
                    />
                ))}
                <Button
                    label={t(
                        form.canSaveUnverified
                            ? 'settings.addresses.saveUnverified'
                            : 'common.save',
                    )}
                    isLoading={form.status === 'checking'}
                    onPress={form.save}
                />
            </Fields>
            <Dialog
                {...discardDialog.props}
                title={t('settings.addresses.discardTitle')}
                message={t('settings.addresses.discardMessage')}
                confirmLabel={t('settings.addresses.discard')}
                onConfirm={() =>
                    discardDialog.close(() => blockedAction && navigation.dispatch(blockedAction))
                }
            />
        </FormScreen>
    );
}

export function ServerAddressesScreen({ route }: ScreenProps<'ServerAddresses'>): ReactNode {
    const server = useAppSelector(state => selectServer(state, route.params.serverId));
    return server && <AddressForm server={server} />;
}
