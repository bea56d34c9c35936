import { activateLanguage } from '../../i18n/i18n';
import { selectLanguage } from '../selectors';

export function startLanguageSync(store) {
  return [store.subscribe(selectLanguage, activateLanguage, { fireImmediately: true })];
}
