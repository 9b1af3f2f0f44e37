import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Resolves to one line per element with a serious or critical finding. */
export async function listSeriousFindings(page: Page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}
