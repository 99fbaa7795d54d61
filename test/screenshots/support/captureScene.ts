import path from 'node:path';
import { expect } from '@playwright/test';
import {
  findAxeViolations,
  findSmallControls,
} from '@/test/e2e/support/accessibility';
import {
  emulatePhone,
  LARGE_PHONE,
  LARGE_TEXT_CSS,
  SMALL_PHONE,
  PHONE_CSS,
  waitUntilSettled,
} from './phones';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/**
 * Saves the current state of `page` in both colour schemes on both phones, and
 * once with large text. Accessibility failures are soft, so every picture is saved.
 * `scrollTo` is a locator to bring into view for each picture.
 */
export async function captureScene(page, name, { language, scrollTo }) {
  async function savePicture(phone, variant) {
    await waitUntilSettled(page);
    await scrollTo?.scrollIntoViewIfNeeded();
    const { width } = phone.viewport;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${language}.${width}.${variant}.png`,
      style: phone.overlayCss,
    });
  }

  await page.addStyleTag({ content: PHONE_CSS });
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await savePicture(phone, colorScheme);
      if (phone === LARGE_PHONE) {
        expect
          .soft(await findAxeViolations(page), `axe: ${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
    expect
      .soft(
        await findSmallControls(page),
        `Touch targets: ${name}, width ${phone.viewport.width}`,
      )
      .toEqual([]);
  }

  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await savePicture(LARGE_PHONE, 'large-text');
  await largeTextStyle.evaluate((element) => element.remove());
}
