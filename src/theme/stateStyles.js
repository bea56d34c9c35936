import { clsx } from 'clsx';

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'time',
  danger: 'alert-circle',
  neutral: 'ellipse-outline',
};

/** Returns the `tone` and `icon` of an item status or a deadline state. */
export function getStateStyle(state) {
  const tone = clsx({
    neutral: state === 'open',
    success: state === 'packed' || state === 'valid',
    warning: state === 'dueSoon',
    danger: state === 'missing' || state === 'expired',
  });
  return { tone, icon: TONE_ICONS[tone] };
}
