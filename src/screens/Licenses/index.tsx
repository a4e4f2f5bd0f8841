import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import licenses from '@/assets/licenses.generated.json';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSheet } from '@/components/useSheet';
import { t } from '@/localisation';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';

type License = (typeof licenses)[number];

const LicenseText = styled(Text)`
    padding: 0 ${SCREEN_MARGIN}px ${SPACING.md}px;
`;

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
    const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
    const sheet = useSheet();

    function showLicense(license: License): void {
        setSelectedLicense(license);
        sheet.open();
    }

    return (
        <Screen
            header={
                <NavigationBar title={t('settings.licensesTitle')} onBack={navigation.goBack} />
            }
        >
            <ScreenList
                isBounded
                data={licenses}
                keyExtractor={license => license.name}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        subtitle={item.licenseId}
                        trailing={<Icon icon={ChevronRight} size={18} color="iconMuted" />}
                        onPress={() => showLicense(item)}
                    />
                )}
            />
            {selectedLicense && (
                <Sheet
                    {...sheet.props}
                    title={selectedLicense.name}
                    subtitle={selectedLicense.licenseId}
                >
                    <LicenseText variant="footnote" color="textSecondary">
                        {selectedLicense.text}
                    </LicenseText>
                </Sheet>
            )}
        </Screen>
    );
}
