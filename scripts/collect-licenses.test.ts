import generatedLicenses from '~/features/settings/licenses.json';
import { dependencies } from '~/package.json';
import { collectLicenses } from './collect-licenses';

test('licenses.json equals the output of `npm run licenses`', () => {
    expect(generatedLicenses).toEqual(collectLicenses());
});

test('lists every direct production dependency', () => {
    expect(generatedLicenses.packages.map(entry => entry.name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('keeps the copyright line and the permission text of a package', () => {
    const react = generatedLicenses.packages.find(entry => entry.name === 'react');

    expect(react.copyright).toContain('Meta Platforms');
    expect(generatedLicenses.texts[react.textIndex]).toContain('Permission is hereby granted');
});

test('adds less than 100 kB to the bundle', () => {
    expect(JSON.stringify(generatedLicenses).length).toBeLessThan(100_000);
});
