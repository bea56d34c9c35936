import { getProgressPercent } from '../domain/progress';
import { listSections } from './groups';
import { html } from './html';
import { PDF_STYLES } from './pdfStyles';

function renderProgress(counts, { t, formatter }) {
  const progressText = t('exportFile.progress', {
    packed: formatter.formatNumber(counts.packed),
    total: formatter.formatNumber(counts.total),
  });
  return html`
    <p class="summary">
      <span class="progress">
        <b>${formatter.formatPercent(getProgressPercent(counts))}</b> ${progressText}
      </span>
      <span>${t('status.open')} <b>${formatter.formatNumber(counts.open)}</b></span>
      <span>${t('status.missing')} <b>${formatter.formatNumber(counts.missing)}</b></span>
    </p>
    <div class="bar">
      <div class="packed" style="flex: ${counts.packed}"></div>
      <div class="missing" style="flex: ${counts.missing}"></div>
      <div style="flex: ${counts.open}"></div>
    </div>
  `;
}

function renderHeader({ name, counts }, options) {
  const { scope, vehicleName, date, t, formatter } = options;
  const scopeLabel = html`<span class="scope">${t('exportFile.missingTitle')} ·</span>`;
  return html`
    <header>
      <p class="byline">
        <span class="vehicle">${vehicleName}</span>
        <span>${formatter.formatDate(date)}</span>
      </p>
      <h1>${scope === 'missing' && scopeLabel} ${name}</h1>
      ${counts.total > 0 && renderProgress(counts, options)}
    </header>
  `;
}

// An item without a photo keeps the photo's width, so that the names stay aligned.
function renderPhoto(thumbnail) {
  return thumbnail
    ? html`<img class="photo" alt="" src="data:image/jpeg;base64,${thumbnail}" />`
    : html`<span class="photo"></span>`;
}

function renderRow(item, { scope, hasPhotos, thumbnails, t, formatter }) {
  const { name, quantity, status, note, storageLocation, photoFileName } = item;
  // A note of many short lines would make its row taller than a page.
  const noteText = note.replace(/[\r\n]+/g, ' · ');
  const isMarked = status === 'missing' && scope !== 'missing';
  return html`
    <div class="row ${status}">
      <span class="box"></span>
      ${hasPhotos && renderPhoto(thumbnails.get(photoFileName))}
      <div class="description">
        ${quantity > 1 && html`<span class="quantity">${formatter.formatNumber(quantity)} ×</span>`}
        <span class="name">${name}</span>
        ${isMarked && html`<span class="mark">${t('status.missing')}</span>`}
        ${note && html`<p class="note">${noteText}</p>`}
      </div>
      ${storageLocation && html`<span class="location">${storageLocation}</span>`}
    </div>
  `;
}

// The heading shares a block with the first row, so it is never alone at the foot of a page.
function renderSection({ heading, items }, options) {
  const itemCount = options.formatter.formatNumber(items.length);
  const headingHtml = heading && html`<h2>${heading} <small>${itemCount}</small></h2>`;
  return items.map(
    (item, index) =>
      html`<div class="unbreakable">${index === 0 && headingHtml}${renderRow(item, options)}</div>`,
  );
}

function renderList(list, options) {
  const sections = listSections(list, options.t);
  const hasPhotos = sections.some(({ items }) =>
    items.some(({ photoFileName }) => options.thumbnails.has(photoFileName)),
  );
  return html`
    <article>
      ${renderHeader(list, options)}
      ${sections.map((section) => renderSection(section, { ...options, hasPhotos }))}
    </article>
  `;
}

/**
 * Returns the A4 HTML document of `exportedLists`, each starting on a new page. `thumbnails` maps a
 * `photoFileName` to a base64 JPEG. `options` are `scope`, `vehicleName`, `date`, `t`, `formatter`.
 */
export function buildPdfHtml({ exportedLists, language, thumbnails = new Map(), ...options }) {
  const title = exportedLists.length === 1 ? exportedLists[0].name : options.vehicleName;
  const styleSheet = { markup: `<style>${PDF_STYLES}</style>` };
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleSheet}
      </head>
      <body>
        ${exportedLists.map((list) => renderList(list, { ...options, thumbnails }))}
      </body>
    </html>`.markup;
}
