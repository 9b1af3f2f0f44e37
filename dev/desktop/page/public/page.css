* {
    box-sizing: border-box;
    margin: 0;
}
[hidden] {
    display: none !important;
}
html {
    color-scheme: light dark;
    background: var(--background);
    color: var(--text);
    font:
        15px/22px system-ui,
        sans-serif;
}
body {
    max-width: 760px;
    margin: 0 auto;
    padding: 40px 16px;
    overflow-wrap: anywhere;
}
header {
    padding-inline-start: 4px;
}
h1 {
    font-size: 28px;
    line-height: 36px;
}
h2 {
    font-size: 21px;
    line-height: 30px;
    font-weight: 600;
}
h3 {
    font-size: 17px;
    line-height: 24px;
    font-weight: 500;
}
button,
select,
textarea {
    border: 0;
    color: var(--text);
    font: inherit;
}
button {
    min-height: 44px;
    padding: 0 20px;
    border-radius: 22px;
    background: var(--control);
    font-weight: 600;
    cursor: pointer;
}
button:active {
    opacity: 0.8;
}
button.primary {
    background: var(--primary-strong);
    color: var(--on-accent);
}
button.tinted {
    background: var(--info-surface);
    color: var(--info);
}
select,
textarea {
    min-height: 44px;
    padding: 10px 14px;
    border: 1.5px solid var(--waveform);
    border-radius: 14px;
    background: var(--surface);
}
textarea {
    font-size: 15px;
    font-weight: 400;
    resize: vertical;
}
.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px;
}
.row.end {
    justify-content: flex-end;
}
.grow {
    flex: 1 1 200px;
}
.caption,
.section-title {
    color: var(--text-secondary);
    font-size: 13px;
    line-height: 20px;
}
.section-title {
    padding: 24px 20px 6px;
}
.success {
    color: var(--success);
}
.card {
    padding: 4px 20px;
    border-radius: 22px;
    background: var(--surface);
    list-style: none;
}
.card:empty::before {
    content: attr(data-empty);
    display: block;
    padding: 16px 0;
    color: var(--text-secondary);
}
.card > li,
.faults {
    padding-block: 14px;
}
.card > li + li {
    border-top: 1px solid var(--control);
}
.transcript:not(:empty) {
    margin-top: 10px;
    padding: 10px 14px;
    border-radius: 14px;
    background: var(--surface-muted);
    white-space: pre-line;
}
.banner {
    margin-top: 16px;
    padding: 12px 20px;
    border-radius: 22px;
    background: var(--info-surface);
    color: var(--info);
}
.banner.danger {
    background: var(--danger-surface);
    color: var(--danger);
}
.prompt {
    display: grid;
    justify-items: center;
    gap: 8px;
    margin-top: 24px;
    padding: 28px 20px;
    text-align: center;
}
#code {
    display: flex;
    gap: 6px;
    margin: 12px 0;
}
#code span {
    width: 46px;
    border-radius: 14px;
    background: var(--surface-muted);
    font-size: 30px;
    line-height: 60px;
    font-weight: 600;
}
#code span:nth-child(3) {
    margin-right: 12px;
}
dialog {
    width: min(520px, 92vw);
    margin: auto;
    padding: 24px;
    border: 1px solid var(--control);
    border-radius: 26px;
    background: var(--surface);
    color: inherit;
}
dialog::backdrop {
    background: var(--scrim);
    opacity: 0.5;
}
form {
    display: grid;
    gap: 14px;
}
form label {
    display: grid;
    gap: 4px;
    color: var(--text-secondary);
    font-size: 13px;
    font-weight: 600;
}
