html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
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

/* React Native swaps left and right text alignment in a right-to-left layout. */
[dir='rtl'] :is(.text-left, [style*='text-align: left']) {
    text-align: right !important;
}

[dir='rtl'] :is(.text-right, [style*='text-align: right']) {
    text-align: left !important;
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
