// app.config.js generates the native widget classes under these names. Renaming one removes that
// widget from users' home screens.
export const WIDGET_NAMES = { items: 'ItemsWidget', overview: 'OverviewWidget' };
