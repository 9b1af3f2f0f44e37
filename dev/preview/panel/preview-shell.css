.preview-shell {
    --surface: light-dark(#ffffff, #26272b);
    --control: light-dark(#eeeff2, #37383e);
    --text-secondary: light-dark(#5c5f66, #a4a7ae);
    --accent: #1668dc;
    --danger: light-dark(#cf1322, #ff7875);
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: clamp(16px, 4vw, 64px);
    padding: 0 24px;
    background: light-dark(#e4e6ea, #18191c);
    color: light-dark(#1f1f1f, #e6e6e6);
    font-size: 13px;
    line-height: 20px;
}

.dev-panel {
    box-sizing: border-box;
    flex: 0 1 620px;
    max-height: 100%;
    padding: 20px 4px;
    overflow-y: auto;
}

.dev-panel h1 {
    margin: 0;
    font-size: 24px;
    font-weight: 700;
    line-height: 32px;
    letter-spacing: -0.02em;
}

.dev-panel > p {
    margin: 2px 0 14px;
    color: var(--text-secondary);
}

.panel-sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 12px;
    margin-top: 16px;
}

.panel-sections section {
    padding: 14px 18px 12px;
    border-radius: 18px;
    background: var(--surface);
}

.panel-sections h2 {
    margin: 0 0 4px;
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 600;
}

.condition-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 36px;
    white-space: nowrap;
}

.condition-row select {
    width: 164px;
    min-width: 0;
    height: 28px;
    padding: 0 6px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: inherit;
    font-size: inherit;
}

.condition-row [role='switch'] {
    width: 38px;
    height: 22px;
    padding: 2px;
    border: 0;
    border-radius: 11px;
    background: light-dark(#c9ccd2, #55575e);
    cursor: pointer;
}

.condition-row [role='switch']::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: #ffffff;
    transition: translate 0.15s;
}

.condition-row [aria-checked='true'] {
    background: var(--accent);
}

.condition-row [aria-checked='true']::before {
    translate: 16px;
}

.action-buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 4px 0;
}

.action-buttons button {
    padding: 5px 12px;
    border: 0;
    border-radius: 18px;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-weight: 500;
    cursor: pointer;
}

.dev-panel > .action-buttons button {
    --control: var(--surface);
    padding: 8px 16px;
}

.action-buttons button:hover {
    filter: brightness(0.95);
}

.action-buttons button:active {
    scale: 0.97;
}

.action-buttons [data-variant='primary'] {
    background: var(--accent);
    color: #ffffff;
}

.action-buttons :is([data-variant='danger'], [role='alert']) {
    color: var(--danger);
}
