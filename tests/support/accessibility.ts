import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** These rules concern an HTML document or a hardware keyboard, not a phone screen. */
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];

/** Returns one line for each element with a serious or critical violation. */
export async function listAccessibilityViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
}
