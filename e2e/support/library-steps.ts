import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 120;

/** Drags a row toward the start edge with one finger, and resolves to the function that lifts the finger. */
export async function startSwipe(row: Locator) {
    const page = row.page();
    const box = (await row.boundingBox())!;
    const direction = (await page.evaluate(() => document.dir)) === 'rtl' ? 1 : -1;
    const devTools = await page.context().newCDPSession(page);
    for (let distance = 0; distance <= SWIPE_DISTANCE; distance += 10) {
        const touchPoints = [{ x: box.x + box.width / 2 + direction * distance, y: box.y + 20 }];
        await devTools.send('Input.dispatchTouchEvent', { type: distance === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
