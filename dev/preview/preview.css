html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    color-scheme: light dark;
    background: light-dark(#f5f5f5, #000000);
}

/* Inter stands in for the phone's system font. */
body * {
    font-family: 'Inter Variable', system-ui, sans-serif !important;
}

/* A phone has overlay scroll indicators and no focus ring on text fields. */
html[dir] * {
    scrollbar-width: none;
}

html[dir] :is(input, textarea) {
    outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
}

/* As on a phone, a text's alignment follows the layout direction, and its character order follows its first strong character. */
[dir='auto'] {
    direction: inherit;
    unicode-bidi: plaintext;
}

/* React Native swaps left and right text alignment inside a right-to-left view. */
html[dir='rtl'],
[style*='direction: rtl'] > * {
    --left-alignment: right;
    --right-alignment: left;
}

html[dir='ltr'],
[style*='direction: ltr'] > * {
    --left-alignment: left;
    --right-alignment: right;
}

html .text-left {
    text-align: var(--left-alignment);
}

html .text-right {
    text-align: var(--right-alignment);
}

.termination-message {
    position: fixed;
    inset: 0;
    display: grid;
    place-items: center;
    margin: 0;
    padding: 40px;
    background: #141414;
    color: #dcdcdc;
    direction: ltr;
    text-align: center;
}

/* Tailwind's base styles would override placeholderTextColor. */
html[dir] :is(input, textarea):placeholder-shown,
html[dir] :is(input, textarea)::placeholder {
    color: var(--placeholderTextColor);
}

/* A phone keeps the layout of a covered screen. Without it, a virtualized list measures rows of height 0 and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
