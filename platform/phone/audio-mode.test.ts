import { createAudioModeSetter } from './audio-mode';

test.each([
    ['recording', true],
    ['playback', false],
])('sets background recording for the %s mode to %p', async (mode, isAllowed) => {
    const audio = { setAudioModeAsync: jest.fn() };
    await createAudioModeSetter(audio)(mode);
    expect(audio.setAudioModeAsync.mock.calls[0][0]).toMatchObject({ allowsRecording: isAllowed, allowsBackgroundRecording: isAllowed });
});
