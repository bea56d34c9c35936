import { useTranslation } from 'react-i18next';

import { getStateStyle } from '../../theme/stateStyles';
import Badge from '../Badge';

export default function StatusBadge({ status, isLarge }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} isLarge={isLarge} {...getStateStyle(status)} />;
}
