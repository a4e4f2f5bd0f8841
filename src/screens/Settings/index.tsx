import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSwitchRow } from '@/components/SettingsSwitchRow';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { useAppSelector } from '@/store/hooks';
import { selectServers } from '@/store/servers';
import { SPACING } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { useAppServices } from '../shared/AppServicesContext';
import { ChoiceRow } from './ChoiceRow';
import { PlaybackSettings } from './PlaybackSettings';
import { ServerSettingsRow } from './ServerSettingsRow';
import { useSettings } from './useSettings';

const APPEARANCE_CHOICES = (['system', 'light', 'dark'] as const).map(value => ({
    value,
    label: t(`settings.appearance.${value}`),
}));

const Groups = styled.View`
    padding-top: ${SPACING.xxs}px;
    gap: ${SPACING.lg}px;
`;

const About = styled.View`
    padding: ${SPACING.xs}px ${SPACING.sm}px 0;
    align-items: center;
    gap: 6px;
`;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const { platform, config } = useAppServices();
    const servers = useAppSelector(selectServers);
    const [settings, changeSettings] = useSettings();

    return (
        <Screen header={<NavigationBar title={t('settings.title')} onBack={navigation.goBack} />}>
            <ScreenScrollView isBounded>
                <Groups>
                    <SettingsGroup title={t('servers.title')}>
                        {servers.map(server => (
                            <ServerSettingsRow key={server.id} server={server} />
                        ))}
                        <SettingsRow
                            icon={Plus}
                            title={t('servers.add')}
                            titleColor="accent"
                            hasChevron={false}
                            onPress={() => navigation.navigate('AddServer')}
                        />
                    </SettingsGroup>
                    <PlaybackSettings />
                    {config.djRelayUrl !== null && (
                        <SettingsGroup title={t('settings.music')}>
                            <SettingsSwitchRow
                                icon={Sparkles}
                                title={t('settings.dj.title')}
                                subtitle={t(
                                    settings.isDjEnabled ? 'settings.dj.on' : 'settings.dj.off',
                                )}
                                value={settings.isDjEnabled}
                                onValueChange={isDjEnabled => changeSettings({ isDjEnabled })}
                            />
                        </SettingsGroup>
                    )}
                    <SettingsGroup title={t('settings.thisPhone')}>
                        <ChoiceRow
                            icon={SunMoon}
                            title={t('settings.appearance.title')}
                            choices={APPEARANCE_CHOICES}
                            value={settings.appearance}
                            onChange={appearance => changeSettings({ appearance })}
                        />
                        <SettingsRow
                            icon={ShieldCheck}
                            title={t('privacy.title')}
                            onPress={() => navigation.navigate('Privacy')}
                        />
                    </SettingsGroup>
                    <About>
                        <AppLogo size={44} />
                        <Text variant="footnote" weight="semiBold">
                            {t('settings.version', { version: platform.device.appVersion })}
                        </Text>
                        <Text variant="caption" color="textSecondary" align="center">
                            {t('settings.notice')}
                        </Text>
                        <Button
                            variant="text"
                            size="small"
                            label={t('settings.licenses')}
                            onPress={() => navigation.navigate('Licenses')}
                        />
                    </About>
                </Groups>
            </ScreenScrollView>
        </Screen>
    );
}
