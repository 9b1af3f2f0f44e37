import { createSpeakerKey, listSpeakerKeys } from './speakers';

test('lists the keys of segments and of named speakers in numeric order', () => {
    const segments = ['S10', 'S2', 'S10'].map(speakerKey => ({ speakerKey }));
    expect(listSpeakerKeys(segments, { S1: 'Ana' })).toEqual(['S1', 'S2', 'S10']);
});

test('creates the first unused key', () => {
    expect(createSpeakerKey(['S1', 'S3'])).toBe('S2');
});
