import { useState } from 'react';

import { useServices } from './useAppStore';

/** Returns `existingId`, or one new id for the life of an editor, so a repeated save adds nothing. */
export function useRecordId(existingId) {
  const { device } = useServices();
  const [recordId] = useState(() => existingId ?? device.createId());
  return recordId;
}
