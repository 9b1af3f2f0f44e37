.phone-frame {
    position: relative;
    flex: none;
    border: 11px solid #0b0b0c;
    border-radius: 60px;
    background: #0b0b0c;
    box-shadow:
        0 0 0 2px #55575e,
        0 24px 60px rgb(0 0 0 / 28%);
    overflow: hidden;
}

.phone-frame iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    background: light-dark(#f5f5f5, #000000);
}

.system-overlay {
    position: absolute;
    inset: 0;
    color: #000000;
    pointer-events: none;
}

.system-overlay[data-dark='true'] {
    color: #ffffff;
}

.status-bar {
    position: absolute;
    inset: 10px 8px auto;
    display: grid;
    grid-template-columns: 1fr 116px 1fr;
    font-size: 16px;
    font-weight: 600;
}

.status-bar > span {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 7px;
    height: 32px;
}

.camera-cutout {
    border-radius: 16px;
    background: #000000;
}

.camera-cutout[data-recording='true']::after {
    content: '';
    width: 7px;
    height: 7px;
    margin-left: 76px;
    border-radius: 50%;
    background: #ff9f0a;
}

.home-indicator {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
}

.lock-screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 120px 16px 64px;
    background: linear-gradient(#16335f, #0a1120);
    font-size: 15px;
    pointer-events: auto;
}

.lock-screen time {
    margin-bottom: 32px;
    font-size: 84px;
    font-weight: 600;
    line-height: 1;
    text-align: center;
}

.lock-screen :is(p, button) {
    display: grid;
    margin: 0;
    padding: 14px 20px;
    border: 0;
    border-radius: 24px;
    background: rgb(255 255 255 / 16%);
    color: inherit;
    font: inherit;
}

.lock-screen button {
    margin: auto auto 0;
    font-weight: 600;
    cursor: pointer;
}
