import type { ReactNode } from 'react';
import { Text } from './text';

/** The sentence below a screen's header that says what the screen is for. */
export function ScreenIntro({ text }: { text: string }): ReactNode {
    return (
        <Text color="text-secondary" className="px-1 pt-1">
            {text}
        </Text>
    );
}
