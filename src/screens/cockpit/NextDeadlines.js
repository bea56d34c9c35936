import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import PromptCard from '../../components/PromptCard';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { getDeadlineState, NEXT_DEADLINE_COUNT } from '../../domain/deadlines';
import { useFormatter, useToday } from '../../hooks/useAppStore';
import { useDeadlines } from '../../hooks/useDeadlines';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { describeRelativeDate } from '../../i18n/phrases';
import { DEADLINE_ICONS } from '../../theme/icons';
import { getStateStyle } from '../../theme/stateStyles';

function DeadlineRow({ deadline, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const state = getDeadlineState(deadline, today);
  const { tone, icon } = getStateStyle(state);
  const isDueByDistance = state !== getDeadlineState({ ...deadline, remainingKm: null }, today);
  const label = isDueByDistance
    ? t(`service.states.${state}`)
    : describeRelativeDate(deadline.expiryDate, today, t);
  return (
    <Row
      icon={DEADLINE_ICONS[deadline.type]}
      tone={tone}
      title={deadline.title}
      subtitle={formatter.formatDate(deadline.expiryDate)}
      detail={<Badge label={label} tone={tone} icon={icon} />}
      onPress={onPress}
    />
  );
}

export default function NextDeadlines() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const deadlines = useDeadlines().slice(0, NEXT_DEADLINE_COUNT);
  const isEmpty = deadlines.length === 0;
  const seeAllAction = {
    label: t('cockpit.seeAll'),
    onPress: () => openTab('Documents', { filter: 'all' }),
  };

  function openDeadline({ id, type }) {
    if (type === 'service') openTab('Service');
    else navigation.navigate('DocumentEditor', { documentId: id });
  }

  return (
    <>
      <SectionHeader title={t('cockpit.nextDeadlines')} action={!isEmpty && seeAllAction} />
      {isEmpty ? (
        <PromptCard
          icon="document-text"
          message={t('documents.emptyMessage')}
          action={{
            icon: 'add',
            label: t('documents.add'),
            onPress: () => navigation.navigate('DocumentEditor'),
          }}
        />
      ) : (
        <RowGroup>
          {deadlines.map((deadline) => (
            <DeadlineRow
              key={deadline.id}
              deadline={deadline}
              onPress={() => openDeadline(deadline)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
