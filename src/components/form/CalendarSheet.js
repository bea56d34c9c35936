import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarMonths } from '../../domain/calendarDate';
import { useSelector, useServices } from '../../hooks/useAppStore';
import { selectLocale } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Sheet from '../overlay/Sheet';

const YEAR_STEPS = [-1, 1, 2];

export default function CalendarSheet({ title, initialDate, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const locale = useSelector(selectLocale);
  const { InlineCalendar } = useServices().datePicker;
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onClose(date)} />}
      onClose={onClose}
    >
      <ChipRow>
        {YEAR_STEPS.map((step) => (
          <Chip
            key={step}
            label={(step < 0 ? '−' : '+') + t('time.years', { count: Math.abs(step) })}
            isRepeatable
            onPress={() => setDate(addCalendarMonths(date, 12 * step))}
            style={layout.grow}
          />
        ))}
      </ChipRow>
      <InlineCalendar
        value={date}
        onChange={setDate}
        locale={locale}
        accentColor={colors.primary}
      />
    </Sheet>
  );
}
