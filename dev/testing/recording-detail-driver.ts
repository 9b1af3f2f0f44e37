import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestApp, type TestApp } from './create-test-app';
import type { RecordingFixture } from './recording-fixture';
import { renderApp } from './render-app';

/** Renders the detail screen of a new recording. The clock is frozen, so playback advances only with clock.advance. */
export async function openRecording(fixture: RecordingFixture, queryString = ''): Promise<{ app: TestApp; recordingId: string }> {
    const app = await createTestApp();
    const { id: recordingId } = await app.addRecording(fixture);
    app.platform.clock.freeze();
    renderApp(app, `/recording/${recordingId}${queryString}`);
    await screen.findByTestId('recording-title');
    return { app, recordingId };
}

export async function pressButton(name: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByRole('button', { name }));
}

export async function saveText(fieldLabel: string, text: string): Promise<void> {
    const labelledElements = await screen.findAllByLabelText(fieldLabel);
    // A sheet can have the same label as the field inside it.
    fireEvent.changeText(labelledElements[labelledElements.length - 1], text);
    fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
}

export function getSegmentTexts(): string[] {
    return screen.getAllByTestId('segment-text').map(element => element.props.accessibilityLabel);
}

export function longPressWord(segmentIndex: number, word: string): void {
    const segmentText = screen.getAllByTestId('segment-text')[segmentIndex];
    fireEvent(within(segmentText).getByText(word), 'startShouldSetResponderCapture');
    fireEvent(segmentText, 'longPress');
}

export async function runSegmentAction(segmentText: string, actionName: string | RegExp): Promise<void> {
    await pressButton(segmentText);
    await pressButton('Line actions');
    await pressButton(actionName);
}

export async function runRecordingAction(actionName: string): Promise<void> {
    await pressButton('More actions');
    await pressButton(actionName);
}
