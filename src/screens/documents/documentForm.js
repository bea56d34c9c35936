import { z } from 'zod';

import { DOCUMENT_TYPES } from '../../domain/deadlines';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits';
import {
  createOptionalTextSchema,
  createTextSchema,
  optionalDateSchema,
  requireValue,
} from '../../forms/fieldSchemas';

export function createDocumentSchema(t) {
  const hasOrderedDates = ({ issueDate, expiryDate }) =>
    !issueDate || !expiryDate || issueDate <= expiryDate;
  return z
    .object({
      type: z.enum(DOCUMENT_TYPES),
      title: createTextSchema(t, MAX_TITLE_LENGTH),
      issueDate: optionalDateSchema,
      expiryDate: requireValue(t, optionalDateSchema),
      reminderLeadDays: z.array(z.number()),
      note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
      photoFileNames: z.array(z.string()),
    })
    .refine(hasOrderedDates, { path: ['issueDate'], message: t('documents.issuedAfterExpiry') });
}

export function getDefaultTitle(type, t) {
  return type === 'other' ? '' : t(`documents.types.${type}`);
}

/** A new document starts with the first type that the user has not entered yet. */
export function getNewDocumentValues({ documents, settings }, t) {
  const type =
    DOCUMENT_TYPES.find((candidate) =>
      documents.every((document) => document.type !== candidate),
    ) ?? 'other';
  return {
    type,
    title: getDefaultTitle(type, t),
    issueDate: null,
    expiryDate: null,
    reminderLeadDays: settings.defaultLeadDays,
    note: '',
    photoFileNames: [],
  };
}
