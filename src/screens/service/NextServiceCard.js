import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DeadlineCard from '../../components/deadlines/DeadlineCard';
import LinkButton from '../../components/LinkButton';
import PromptCard from '../../components/PromptCard';
import { getDeadlineState, toServiceDeadline } from '../../domain/deadlines';
import { useFormatter, useSelector, useToday } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { describeTimeLeft } from '../../i18n/phrases';

export default function NextServiceCard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const unit = useDistanceUnit();
  const navigation = useNavigation();
  const nextService = useSelector((state) => state.data.nextService);
  const vehicle = useSelector((state) => state.data.vehicle);
  const openEditor = () => navigation.navigate('NextServiceEditor');

  if (!nextService) {
    return (
      <PromptCard
        icon="construct"
        message={t('service.planMessage')}
        action={{ icon: 'calendar-outline', label: t('service.plan'), onPress: openEditor }}
      />
    );
  }

  const deadline = toServiceDeadline({ nextService, vehicle }, t);
  const deadlineState = getDeadlineState(deadline, today);

  function describeDuePoint() {
    const date = formatter.formatDate(nextService.dueDate);
    if (nextService.dueOdometerKm === null) return date;
    return t('service.dateOrDistance', {
      date,
      distance: formatter.formatDistance(nextService.dueOdometerKm, unit),
    });
  }

  function describeDistanceLeft() {
    if (deadline.remainingKm === null) return null;
    const values = {
      distance: formatter.formatDistance(Math.abs(deadline.remainingKm), unit),
      date: formatter.formatShortDate(vehicle.odometerDate, today),
    };
    return deadline.remainingKm < 0
      ? t('service.distanceOver', values)
      : t('service.distanceLeft', values);
  }

  return (
    <DeadlineCard
      deadline={deadline}
      state={deadlineState}
      stateLabel={t(`service.states.${deadlineState}`)}
      subtitle={describeDuePoint()}
      timeLeftText={
        deadline.remainingKm < 0
          ? t('service.states.expired')
          : describeTimeLeft(nextService.dueDate, today, t)
      }
      footnote={describeDistanceLeft()}
      onPress={openEditor}
    >
      <LinkButton
        label={t('service.markDone')}
        onPress={() => navigation.navigate('ServiceEntryEditor', { completesService: true })}
      />
    </DeadlineCard>
  );
}
