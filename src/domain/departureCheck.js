import { toCalendarDate } from './calendarDate';

const DEFAULT_STEP_IDS = [
  'gas',
  'fridge',
  'waterPump',
  'vents',
  'aerial',
  'looseItems',
  'awning',
  'hookUp',
  'ramps',
  'lockers',
  'entryStep',
  'walkAround',
];

/** A step with `title: null` shows the translation of its id, so it follows the app's language. */
export const DEFAULT_DEPARTURE_STEPS = DEFAULT_STEP_IDS.map((id) => ({ id, title: null }));

/** Ticks from an earlier day do not count. */
export function getCheckedStepIds({ checkedStepIds, checkDate }, today) {
  return checkDate === toCalendarDate(today) ? checkedStepIds : [];
}

export function isCheckFinished(departureCheck, today) {
  const checkedStepIds = getCheckedStepIds(departureCheck, today);
  return (
    checkedStepIds.length > 0 &&
    departureCheck.steps.every((step) => checkedStepIds.includes(step.id))
  );
}
