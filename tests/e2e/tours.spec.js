import { expect } from '@playwright/test';

import { test } from './support/test';
import * as dataTours from './tours/dataTours';
import * as deadlineTours from './tours/deadlineTours';
import * as emptyTours from './tours/emptyTours';
import * as listTours from './tours/listTours';
import * as premiumTours from './tours/premiumTours';
import * as tripTours from './tours/tripTours';

// Together the tours open every screen, sheet and dialog.
const TOURS = {
  ...emptyTours,
  ...listTours,
  ...tripTours,
  ...deadlineTours,
  ...premiumTours,
  ...dataTours,
};
const ANIMATION_MS = 600;
const HIDE_RELOAD_INDICATOR = '.__expo_fast_refresh { display: none !important; }';

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName} fits the screen, logs nothing and requests no other host`, async ({
    app,
    page,
    screenshotDirectory,
  }) => {
    async function captureState(stateName) {
      const overflowWidth = await page.evaluate(
        () => document.body.scrollWidth - window.innerWidth,
      );
      expect.soft(overflowWidth, stateName).toBe(0);
      if (!screenshotDirectory) return;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `${screenshotDirectory}/${stateName}.png`,
        style: HIDE_RELOAD_INDICATOR,
      });
    }

    await runTour({ ...app, captureState });
  });
}
