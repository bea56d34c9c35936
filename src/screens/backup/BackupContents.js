import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { countAllItems } from '../../domain/backupAdvice';
import { toCalendarDate } from '../../domain/calendarDate';
import { getPhotoFileNames } from '../../domain/photoReferences';
import { useFormatter } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/phrases';

/** What a backup or the recovery copy holds. */
export default function BackupContents({ backup: { createdAt, data } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDate(toCalendarDate(new Date(createdAt)));
  const listsText = joinDetails([
    t('lists.count', { count: data.lists.length }),
    t('lists.itemCount', { count: countAllItems(data) }),
  ]);
  return (
    <RowGroup>
      <Row
        icon="bus"
        iconSize={32}
        tone="success"
        title={data.vehicle.name}
        subtitle={t('backup.savedOn', { date })}
      />
      <Row icon="list-circle" title={listsText} />
      <Row icon="document-text" title={t('documents.count', { count: data.documents.length })} />
      <Row
        icon="construct"
        title={t('service.entryCount', { count: data.serviceEntries.length })}
      />
      <Row icon="images" title={t('photos.count', { count: getPhotoFileNames(data).size })} />
    </RowGroup>
  );
}
