const CUTOUTS_CSS = `
  html::before, html::after {
    content: ''; position: fixed; z-index: 100000; left: 50%; translate: -50%; border-radius: 20px;
  }
  html::before { top: 8px; width: 120px; height: 32px; background: black; }
  html::after { bottom: 8px; width: 134px; height: 5px; backdrop-filter: grayscale(1) invert(1) contrast(9); }`;

/** React Native for Web sets `dir` on text and inputs, and an inline font on icons. */
const TEXT_SELECTOR = `[dir=auto]:not([style*='font-family: ionicons' i])`;

/** A phone's fonts, without the browser's scroll bars or Metro's refresh indicator. */
export const PHONE_CSS = `
  ${TEXT_SELECTOR}, input { font-family: Inter, 'Noto Sans CJK JP', sans-serif !important; }
  :where(${TEXT_SELECTOR}) { letter-spacing: -0.012em; }
  * { scrollbar-width: none; }
  .__expo_fast_refresh { display: none !important; }`;

/**
 * Approximates the 200% system text size. The DOM does not carry a text's
 * `maxFontSizeMultiplier`, so capped text grows here but not on a phone.
 */
export const LARGE_TEXT_CSS = `
  ${TEXT_SELECTOR}:not(input, textarea, [aria-hidden=true] *, [role=tablist] *, [role=timer]) { zoom: 2; }
  input, textarea { font-size: 32px !important; }`;

export const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  overlayCss: CUTOUTS_CSS,
};

export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

/** An override lasts as long as the session that set it. */
const sessionsByPage = new WeakMap();

/** Gives `page` the size and safe area of `phone`, and waits for the app to apply them. */
export async function emulatePhone(page, { viewport, insets }) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await page.setViewportSize(viewport);
  await sessionsByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await waitUntilSettled(page);
}

/** Waits for fonts, finite CSS animations and the layout passes that follow them. */
export function waitUntilSettled(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    // The safe area library reads new insets at the end of a CSS transition.
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished),
    );
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}
