import { findById } from '../domain/collections';
import { getPathSegments } from '../domain/links';

const LIST_FILTERS = ['open', 'missing'];

/** Returns the `tab`, its `params` and an optional `documentId` for a widget or reminder link. */
export function getLinkTarget(url, { documents }) {
  const [section, detail] = getPathSegments(url);
  if (section === 'lists' && LIST_FILTERS.includes(detail))
    return { tab: 'Lists', params: { filter: detail } };
  if (section === 'documents' && (!detail || findById(documents, detail))) {
    return { tab: 'Documents', params: { filter: 'all' }, documentId: detail };
  }
  return { tab: section === 'service' ? 'Service' : 'Cockpit' };
}
