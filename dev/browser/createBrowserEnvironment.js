import { createBrowserServices } from './createBrowserServices';

const MENU_ID = 'dev-menu';

// The menu takes a column beside the app, and is absent at phone and tablet widths.
const MENU_CSS = `
  #${MENU_ID} { display: none; }
  @media (min-width: 1100px) {
    #root { width: 390px; margin: 0 auto; overflow: hidden; outline: 1px solid gray; }
    #${MENU_ID} { position: fixed; top: 16px; left: 16px; display: grid; gap: 6px; }
    #${MENU_ID} button { padding: 8px 16px; text-align: left; }
  }
`;

// On a phone a covered screen keeps its layout. With `display: none` its rows would measure zero.
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function installMenu(items) {
  const menu = createElement('aside', { id: MENU_ID });
  menu.append(
    createElement('style', { textContent: MENU_CSS }),
    ...items.map(({ name, callback }) =>
      createElement('button', { textContent: name, onclick: callback }),
    ),
  );
  document.getElementById(MENU_ID)?.remove();
  document.body.append(menu);
}

/**
 * Reads `?scenario=`, `?language=`, `?billing=` and `?permissions=denied`. The first two apply once,
 * so a reload keeps the data.
 */
export function createBrowserEnvironment() {
  const url = new URL(window.location.href);
  const { scenario, language, billing, permissions } = Object.fromEntries(url.searchParams);
  url.searchParams.delete('scenario');
  url.searchParams.delete('language');
  window.history.replaceState(null, '', url);
  document.head.append(createElement('style', { textContent: COVERED_SCREEN_CSS }));
  const services = createBrowserServices(billing);
  if (permissions === 'denied') {
    services.photos.isCameraAllowed = false;
    services.notifications.permission = { granted: false, canAskAgain: false };
  }
  return { services, initialOptions: { scenario, language }, installMenu };
}
