import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control exists and is enabled. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
