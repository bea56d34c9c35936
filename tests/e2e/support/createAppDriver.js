import { DOUBLE_TAP_MS } from '../../../src/hooks/useDoubleTapGuard';
import { getTranslator } from '../../../src/i18n/i18n';
import { resolveLanguage } from '../../../src/i18n/languages';

/** Drives the preview by role and label. A string label matches exactly; `tapRow` matches a part. */
export function createAppDriver(page, locale) {
  const t = getTranslator(resolveLanguage([locale.slice(0, 2)]));
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const tap = (name, role = 'button') => tapElement(getByRole(role, name).first());
  let lastTapTime = 0;

  // A script taps faster than a person, and the app would take that for a double tap.
  async function tapElement(locator, options) {
    await page.waitForTimeout(Math.max(0, lastTapTime + DOUBLE_TAP_MS - Date.now()));
    await locator.click(options);
    lastTapTime = Date.now();
  }

  return {
    t,
    page,
    getByRole,
    tap,
    tapRow: (name, role = 'button') => tapElement(page.getByRole(role, { name }).first()),
    tapTwice: (name) => tapElement(getByRole('button', name), { clickCount: 2 }),
    tapElement,
    openTab: (tabName) => tap(t(`tabs.${tabName}`), 'tab'),
    fillField: (label, text) => getByRole('textbox', label).last().fill(text),
    getVisibleText: (text) => page.getByText(text).filter({ visible: true }),
    closeTopmost: () => tap(t('common.close')),
    goBack: () => tap(t('common.back')),

    async openApp(parameters) {
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      await page.getByRole('heading').first().waitFor();
    },

    /** Presses `label` and answers the file chooser with `file`, a path or `{ name, mimeType, buffer }`. */
    async chooseFile(label, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
      await chooser.setFiles(file);
    },

    async downloadFile(label) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(label)]);
      return download;
    },

    async swipeElement(locator, distanceX) {
      await locator.hover();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },

    async scrollDown() {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 3000);
    },
  };
}
