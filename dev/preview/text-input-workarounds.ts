import { TextInput } from 'react-native';

/** Makes a text field inside a bottom sheet behave as it does on a phone. */
export function applyTextInputWorkarounds(): void {
    // @gorhom/bottom-sheet calls currentlyFocusedInput, which react-native-web has only under its former name.
    Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

    // autoFocus runs while the sheet is still off screen. Scrolling the field into view would displace the sheet.
    const { focus } = HTMLElement.prototype;
    HTMLElement.prototype.focus = function (options) {
        focus.call(this, { ...options, preventScroll: true });
    };

    // Typing during that animation makes the browser scroll a View with hidden overflow, which a phone never does.
    document.addEventListener(
        'scroll',
        ({ target }) => {
            if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') target.scrollTop = 0;
        },
        { capture: true },
    );
}
