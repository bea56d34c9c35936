const URL_PREFIX = 'roadstow://';

export function getDeadlineUrl({ id, type }) {
  return URL_PREFIX + (type === 'service' ? 'service' : `documents/${id}`);
}

/** Returns the path segments of an app link, or an empty array for any other URL. */
export function getPathSegments(url) {
  if (!url.startsWith(URL_PREFIX)) return [];
  const [path] = url.slice(URL_PREFIX.length).split(/[?#]/);
  return path.split('/').filter(Boolean);
}
