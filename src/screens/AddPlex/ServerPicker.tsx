import { useState, type ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import styled from 'styled-components/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import type { PlexResource } from '@/media-servers/plex/account/mapResource';
import type { SignedInUser } from '@/media-servers/plex/account/users';
import { SPACING } from '@/theme/layout';
import { ServerOption } from './ServerOption';
import type { StepProps } from './StepProps';
import { isReachable, useServerProbes } from './useServerProbes';
import { useServerSignIn } from './useServerSignIn';

const Note = styled(Text)`
    margin-bottom: ${SPACING.xxs}px;
`;

/** iOS blocks the local network until the user allows it. */
function UnreachableBanner(): ReactNode {
    const isIos = Platform.OS === 'ios';
    const action = {
        label: t('addPlex.servers.openSettings'),
        onPress: () => void Linking.openSettings(),
    };
    return (
        <Banner
            title={t('addPlex.servers.noneReachable')}
            message={t(isIos ? 'addPlex.servers.checkPermission' : 'errors.unreachable')}
            action={isIos ? action : undefined}
        />
    );
}

interface ServerPickerProps extends StepProps {
    user: SignedInUser;
    /** Not empty. */
    resources: PlexResource[];
}

export function ServerPicker({
    context,
    savedServer,
    user,
    resources,
    onBack,
}: ServerPickerProps): ReactNode {
    const { getResult, repeatProbe } = useServerProbes(context, resources);
    const { signIn, isSigningIn, errorMessage } = useServerSignIn(context, user);
    const [chosenResource, setChosenResource] = useState<PlexResource | null>(null);

    const selectedResource =
        chosenResource ?? resources.find(resource => isReachable(getResult(resource)));
    const selectedResult = selectedResource ? getResult(selectedResource) : 'testing';
    const isEveryServerOffline = resources.every(resource => getResult(resource) === 'offline');

    function submitSelection(): void {
        if (selectedResource && isReachable(selectedResult)) {
            setChosenResource(selectedResource);
            void signIn(selectedResource, selectedResult);
        }
    }

    const footer = (
        <>
            {isEveryServerOffline && <UnreachableBanner />}
            {errorMessage && <InlineError message={errorMessage} />}
            {!savedServer && !isEveryServerOffline && !errorMessage && (
                <Note variant="footnote" color="textSecondary" align="center">
                    {t('addPlex.servers.addMoreLater')}
                </Note>
            )}
            <Button
                label={
                    selectedResource
                        ? t('addPlex.servers.use', { name: selectedResource.name })
                        : t('addPlex.servers.continue')
                }
                isDisabled={!isReachable(selectedResult)}
                isLoading={isSigningIn}
                onPress={submitSelection}
            />
        </>
    );

    return (
        <FormScreen
            title={t('addPlex.servers.title')}
            subtitle={t('addPlex.servers.subtitle', { name: user.name })}
            onBack={onBack}
            footer={footer}
            isFooterPinned
        >
            <View role="radiogroup" aria-label={t('addPlex.servers.title')}>
                {resources.map(resource => (
                    <ServerOption
                        key={resource.machineId}
                        resource={resource}
                        probeResult={getResult(resource)}
                        isSelected={resource === selectedResource}
                        onSelect={() => setChosenResource(resource)}
                        onRetry={() => repeatProbe(resource)}
                    />
                ))}
            </View>
        </FormScreen>
    );
}
