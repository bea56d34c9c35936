import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LinkButton from '../../components/LinkButton';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlay/Sheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useOverlays } from '../../hooks/useOverlays';
import { joinDetails } from '../../i18n/phrases';

const PAGE_SIZE = 50;

function describeWarning({ code, rowNumber, sheetName, value }, t) {
  return {
    title: joinDetails([sheetName, rowNumber && t('import.row', { number: rowNumber })]),
    subtitle: t(`importWarnings.${code}`, { value }),
  };
}

function WarningSheet({ title, warnings, onClose }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {warnings.slice(0, visibleCount).map((warning, index) => (
          <Row key={index} {...describeWarning(warning, t)} />
        ))}
      </RowGroup>
      {visibleCount < warnings.length && (
        <LinkButton
          label={t('import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

/** Names the first doubtful row, and opens the sheet that lists them all. */
export default function ImportWarnings({ warnings }) {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const rowCount = new Set(warnings.map(({ sheetName, rowNumber }) => `${sheetName}:${rowNumber}`))
    .size;
  const title = t('import.warningCount', { count: rowCount });
  const firstWarning = describeWarning(warnings[0], t);
  return (
    <Notice
      tone="warning"
      title={title}
      message={`${firstWarning.title}: ${firstWarning.subtitle}`}
      onPress={() => openOverlay(WarningSheet, { title, warnings })}
    />
  );
}
