const palette = require('./theme/palette.json');

// AppThemeProvider sets one CSS variable per token.
const colors = Object.fromEntries(Object.keys(palette.light).map(token => [token, `rgb(var(--color-${token}) / <alpha-value>)`]));

module.exports = {
    content: ['app', 'bootstrap', 'components', 'features'].map(
        directory => `${__dirname.replaceAll('\\', '/')}/${directory}/**/*.{ts,tsx}`,
    ),
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: { ...colors, transparent: 'transparent' },
        extend: {
            borderRadius: { sheet: '26px', card: '22px', input: '14px', 'icon-button': '13px', chip: '12px' },
            maxWidth: { content: '720px' },
        },
    },
};
