import { createDocumentPaths, getBaseName } from './document-paths';

const paths = createDocumentPaths('file:///My%20Documents/');

test('encodes the characters that java.net.URI rejects', () => {
    expect(paths.getUri('temporary/a [1]|50%#?.txt')).toBe('file:///My%20Documents/temporary/a%20%5B1%5D%7C50%25%23%3F.txt');
});

test('returns an absolute path without a scheme or percent-encoding', () => {
    expect(paths.getAbsolutePath('audio/50% é.m4a')).toBe('/My Documents/audio/50% é.m4a');
});

test('rejects a path that leaves the document directory', () => {
    expect(() => paths.getUri('audio/../../secret')).toThrow('".."');
});

test('decodes the base name of a directory URI', () => {
    expect(getBaseName('file:///documents/my%20models/')).toBe('my models');
});
