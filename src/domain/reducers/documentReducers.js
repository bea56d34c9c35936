import { removeById, upsertById } from '../collections';
import { getNotificationIds } from '../reminders';

export function saveDocument(data, fields) {
  const document = { ...fields, notificationIds: getNotificationIds(fields) };
  return { ...data, documents: upsertById(data.documents, document) };
}

export function deleteDocument(data, { documentId }) {
  return { ...data, documents: removeById(data.documents, documentId) };
}
