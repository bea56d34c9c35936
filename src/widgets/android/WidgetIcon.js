import { SvgWidget } from 'react-native-android-widget';

const ICON_PATHS = {
  alert:
    '<path fill="currentColor" fill-rule="evenodd" d="M12 1a11 11 0 1 0 0 22a11 11 0 1 0 0-22zM10.6 6h2.8l-.4 8h-2zM12 15.4a1.5 1.5 0 1 0 0 3a1.5 1.5 0 1 0 0-3z"/>',
  doubleCheck:
    '<path fill="none" stroke="currentColor" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round" d="M22 6L11.5 18L7 13.5M6.5 18L2 13.5M17 6l-6 7"/>',
};

export default function WidgetIcon({ name, size, color }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" color="${color}">${ICON_PATHS[name]}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
