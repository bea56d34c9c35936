import { createVehicle } from '../records';

export function completeOnboarding(data, { name }, { createId, timestamp }) {
  return { ...data, vehicle: createVehicle({ id: createId(), name, createdAt: timestamp }) };
}

export function updateVehicle(data, changes) {
  return { ...data, vehicle: { ...data.vehicle, ...changes } };
}

export function updateSettings(data, changes) {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function updatePayload(data, changes) {
  return { ...data, payload: { ...data.payload, ...changes } };
}
