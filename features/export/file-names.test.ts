import { assert, property, string } from 'fast-check';
import { BaseNameAllocator, createBaseName, createDatedName } from './file-names';

test.each([
    ['Q1/Q2: 50% * #3?', 'Q1 Q2 50 3'],
    ['../../secret', 'secret'],
    ['..', 'Keepsaid'],
    ['Line\nbreak\0', 'Line break'],
    ['To be continued...', 'To be continued'],
    ['CON', 'CON_'],
    ['invoice\u202egpj', 'invoice gpj'],
    ['half \ud83c emoji', 'half emoji'],
    ['مقابلة 🎙️', 'مقابلة 🎙️'],
])('converts the title %j to %j', (title, expectedName) => {
    expect(createBaseName(title)).toBe(expectedName);
});

test('keeps any name within 255 UTF-8 bytes, without splitting a character', () => {
    assert(
        property(string({ unit: 'binary', maxLength: 300, size: 'max' }), title => {
            const fileName = `${createBaseName(title)} (9999).json`;

            expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
            expect(Buffer.from(fileName).toString()).toBe(fileName);
        }),
    );
});

test('numbers names that collide, ignoring case', () => {
    const allocator = new BaseNameAllocator();

    expect(['Memo', 'memo', 'Memo (2)'].map(title => allocator.allocateName(title))).toEqual(['Memo', 'memo (2)', 'Memo (2) (2)']);
});

test('dates a name with the local day', () => {
    expect(createDatedName('Keepsaid', new Date(2027, 0, 8, 23, 59).getTime())).toBe('Keepsaid 2027-01-08');
});
