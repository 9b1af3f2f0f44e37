import { bundledModelCatalog } from '~/platform/model-catalog';
import { chooseEngine, createEnginePreference } from './engine-selection';

const SYSTEM_PREFERENCE = createEnginePreference(null);

function createAvailability(modelIds, state = 'ready') {
    return {
        systemLanguages: { installed: ['en-US', 'de-DE'], installable: ['fr-FR'] },
        catalog: bundledModelCatalog,
        speechModels: modelIds.map(id => ({ id, state, path: `models/${id}` })),
    };
}

test('chooses the preferred system recognizer, with its exact tag', () => {
    expect(chooseEngine('de', SYSTEM_PREFERENCE, createAvailability(['whisper-base']))).toEqual({ engine: 'system', language: 'de-DE' });
});

test('chooses the preferred model over a more accurate one', () => {
    const choice = chooseEngine('en-US', createEnginePreference('whisper-base'), createAvailability(['whisper-base', 'whisper-turbo']));

    expect(choice).toMatchObject({ engine: 'model', model: { id: 'whisper-base' }, modelDirectory: 'models/whisper-base' });
});

test('falls back to the system recognizer when the preferred model lacks the language', () => {
    const choice = chooseEngine('de-DE', createEnginePreference('moonshine-tiny-en'), createAvailability(['moonshine-tiny-en']));

    expect(choice).toEqual({ engine: 'system', language: 'de-DE' });
});

test('falls back to the most accurate ready model when the system lacks the language', () => {
    const choice = chooseEngine('fr-FR', SYSTEM_PREFERENCE, createAvailability(['whisper-base', 'whisper-turbo']));

    expect(choice.model.id).toBe('whisper-turbo');
});

test('ignores a model that is not ready', () => {
    expect(chooseEngine('fr', createEnginePreference('whisper-base'), createAvailability(['whisper-base'], 'downloading'))).toBeNull();
});

test('returns null when no ready engine has the language', () => {
    expect(chooseEngine('sw', SYSTEM_PREFERENCE, createAvailability(['moonshine-tiny-en']))).toBeNull();
});
