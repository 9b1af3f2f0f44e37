import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { CardList } from '~/components/ui/card-list';
import { NavigationRow } from '~/components/ui/list-row';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import type { LicenseList, PackageLicense } from './license-list';
import generatedLicenses from './licenses.json';

const { packages, texts }: LicenseList = generatedLicenses;

function LicenseSheet({ entry, onClose }: { entry: PackageLicense; onClose(): void }): ReactNode {
    const paragraphs = compact([entry.copyright, ...texts[entry.textIndex].split('\n')]);
    return (
        <Sheet isOpen onClose={onClose} title={entry.name}>
            <Text weight="medium">{entry.license}</Text>
            {paragraphs.map((paragraph, index) => (
                <Text key={index} variant="caption" color="text-secondary">
                    {paragraph}
                </Text>
            ))}
        </Sheet>
    );
}

export function LicensesScreen(): ReactNode {
    const { t } = useTranslation();
    const [selectedEntry, setSelectedEntry] = useState<PackageLicense | null>(null);
    return (
        <Screen>
            <StackHeader title={t('about.licenses')} />
            <CardList
                sections={[{ items: packages }]}
                getKey={entry => entry.name}
                renderRow={entry => (
                    <NavigationRow title={entry.name} description={entry.license} onPress={() => setSelectedEntry(entry)} />
                )}
            />
            {selectedEntry && <LicenseSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
        </Screen>
    );
}
