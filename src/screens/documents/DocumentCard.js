import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DeadlineCard from '../../components/deadlines/DeadlineCard';
import LinkButton from '../../components/LinkButton';
import PhotoViewer from '../../components/photos/PhotoViewer';
import { toCalendarDate } from '../../domain/calendarDate';
import { getDeadlineState } from '../../domain/deadlines';
import { getReminderDates } from '../../domain/reminders';
import { useFormatter, useSelector, useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { describeTimeLeft } from '../../i18n/phrases';
import { selectReminderBlocker } from '../../store/selectors';
import { useRenewalMenu } from './useRenewalMenu';

export default function DocumentCard({ document }) {
  const { id, title, expiryDate, photoFileNames } = document;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const { openOverlay } = useOverlays();
  const openRenewalMenu = useRenewalMenu();
  const now = useSelector((state) => state.now);
  const reminderBlocker = useSelector(selectReminderBlocker);
  const [reminderDate] = reminderBlocker ? [] : getReminderDates(document, now);
  const deadlineState = getDeadlineState(document, today);

  const openEditor = (draftValues) =>
    navigation.navigate('DocumentEditor', { documentId: id, draftValues });

  return (
    <DeadlineCard
      deadline={document}
      state={deadlineState}
      stateLabel={t(`documents.states.${deadlineState}`)}
      subtitle={t('documents.until', { date: formatter.formatDate(expiryDate) })}
      footnote={
        reminderDate &&
        t('reminders.next', {
          date: formatter.formatShortDate(toCalendarDate(reminderDate), today),
        })
      }
      timeLeftText={describeTimeLeft(expiryDate, today, t)}
      onPress={() => openEditor()}
    >
      {photoFileNames.length > 0 && (
        <LinkButton
          label={t('photos.count', { count: photoFileNames.length })}
          aria-label={t('photos.viewAll', { name: title })}
          onPress={() => openOverlay(PhotoViewer, { fileNames: photoFileNames })}
        />
      )}
      {deadlineState !== 'valid' && (
        <LinkButton
          label={t('documents.renew')}
          aria-label={`${t('documents.renew')}: ${title}`}
          onPress={() => openRenewalMenu(document, openEditor)}
        />
      )}
    </DeadlineCard>
  );
}
