import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ModalHost, ModalPortal } from './modal-portal';

function Layers({ modalNames }) {
    return (
        <ModalHost>
            <Text>Screen</Text>
            {modalNames.map(name => (
                <ModalPortal key={name}>
                    <Text>{name}</Text>
                </ModalPortal>
            ))}
        </ModalHost>
    );
}

function listAccessibleTexts() {
    return screen.queryAllByRole('text').map(element => element.props.children);
}

test('exposes only the last opened modal to screen readers', async () => {
    render(<Layers modalNames={['Sheet', 'Dialog']} />);
    await screen.findByText('Dialog');
    expect(listAccessibleTexts()).toEqual(['Dialog']);
});

test.each([
    ['Sheet', ['Sheet']],
    ['Screen', []],
])('exposes %s after the modals above it close', async (expectedText, remainingNames) => {
    render(<Layers modalNames={['Sheet', 'Dialog']} />);
    await screen.findByText('Dialog');
    screen.rerender(<Layers modalNames={remainingNames} />);
    expect(listAccessibleTexts()).toEqual([expectedText]);
});
