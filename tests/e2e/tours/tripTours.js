import { DEFAULT_DEPARTURE_STEPS } from '../../../src/domain/departureCheck';

export async function visitPackMode({ t, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tap(t('pack.title'));
  for (const status of ['packed', 'packed', 'missing', 'packed', 'packed', 'packed'])
    await app.tap(t(`status.${status}`));
  await app.captureState('pack');
  await app.tap(t('common.skip'));
  while (await app.getByRole('button', t('common.skip')).isVisible())
    await app.tap(t('status.packed'));
  await app.captureState('pack-summary');
}

export async function visitLargeScenario({ t, ...app }) {
  await app.openApp({ scenario: 'large' });
  await app.captureState('cockpit-large');
  await app.tap(t('pack.title'));
  await app.captureState('pack-which-list');
  await app.closeTopmost();
  await app.tapRow(t('payload.title'));
  await app.captureState('payload-overweight');
}

export async function visitTravelMode({ t, page, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tap(t('travel.title'));
  await app.captureState('travel');
  await page.getByRole('searchbox').fill(
    t('catalog.items.hookUpCable')
      .match(/\p{L}{4,}/gu)
      .at(-1)
      .slice(-5),
  );
  await app.captureState('travel-search');
  await page.getByRole('searchbox').fill('xylophone');
  await app.captureState('travel-no-match');
  await app.tap(t('search.clear'));
  await app.tap(t('departure.title'));
  const steps = await page.getByRole('checkbox').all();
  for (const step of steps.slice(0, 3)) await app.tapElement(step);
  await app.captureState('departure');
  for (const step of steps.slice(3)) await app.tapElement(step);
  await app.captureState('departure-finished');
  await app.tap(t('departure.editSteps'));
  await app.captureState('departure-steps');
  await app.tap(t('departure.steps.gas'));
  await app.captureState('departure-step-editor');
  await app.closeTopmost();
  for (const { id } of DEFAULT_DEPARTURE_STEPS) {
    await app.tap(t(`departure.steps.${id}`));
    await app.tap(t('departure.deleteStep'));
  }
  await app.goBack();
  await app.captureState('departure-empty');
}

export async function visitPayload({ t, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tapRow(t('payload.title'));
  await app.captureState('payload');
  await app.scrollDown();
  await app.captureState('payload-end');
  await app.tap(t('payload.editLoad'));
  await app.captureState('payload-load-editor');
  await app.closeTopmost();
  await app.tapRow(t('payload.vehicle'));
  await app.captureState('vehicle-editor');
  await app.closeTopmost();
  await app.tapRow(t('payload.unweighedMessage'));
  await app.captureState('item-weights');
  while (await app.getByRole('button', t('common.skip')).isVisible())
    await app.tap(t('common.skip'));
  await app.captureState('item-weights-finished');
}
