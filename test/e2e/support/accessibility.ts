import AxeBuilder from '@axe-core/playwright';
import { sizes } from '@/styles/metrics';

/** WCAG only: axe's best-practice rules concern the landmarks of web pages. */
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], [role=link]';

/** Returns one line for each element that violates a WCAG A or AA rule. */
export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(AXE_TAGS)
    // Analyses in the page itself instead of opening a second one.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Returns the name and size of each visible control below the minimum touch target. */
export function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden=true]'))
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}
