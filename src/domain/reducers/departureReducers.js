import { toCalendarDate } from '../calendarDate';
import { moveById, removeById, toggleValue, upsertById } from '../collections';
import { DEFAULT_DEPARTURE_STEPS, getCheckedStepIds } from '../departureCheck';

function updateDepartureCheck(data, changes) {
  return { ...data, departureCheck: { ...data.departureCheck, ...changes } };
}

export function toggleDepartureStep(data, { stepId }, { now }) {
  return updateDepartureCheck(data, {
    checkedStepIds: toggleValue(getCheckedStepIds(data.departureCheck, now), stepId),
    checkDate: toCalendarDate(now),
  });
}

export function clearDepartureCheck(data) {
  return updateDepartureCheck(data, { checkedStepIds: [], checkDate: null });
}

export function saveDepartureStep(data, { stepId, title }, { createId }) {
  const step = { id: stepId ?? createId(), title };
  return updateDepartureCheck(data, { steps: upsertById(data.departureCheck.steps, step) });
}

export function moveDepartureStep(data, { stepId, offset }) {
  return updateDepartureCheck(data, { steps: moveById(data.departureCheck.steps, stepId, offset) });
}

export function deleteDepartureStep(data, { stepId }) {
  const { steps, checkedStepIds } = data.departureCheck;
  return updateDepartureCheck(data, {
    steps: removeById(steps, stepId),
    checkedStepIds: checkedStepIds.filter((id) => id !== stepId),
  });
}

export function restoreDefaultDepartureSteps(data) {
  return updateDepartureCheck(data, { steps: DEFAULT_DEPARTURE_STEPS, checkedStepIds: [] });
}
