export const NOW = new Date(2027, 4, 12, 9, 41);

export function buildDeadline(overrides) {
  return {
    title: 'Insurance',
    expiryDate: '2027-06-01',
    reminderLeadDays: [30],
    remainingKm: null,
    ...overrides,
  };
}

export function buildSnapshot(overrides) {
  return {
    openCount: 0,
    missingCount: 0,
    nextDeadlines: [],
    language: 'en',
    locale: 'en-GB',
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}
