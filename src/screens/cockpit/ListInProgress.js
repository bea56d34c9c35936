import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ProgressRing from '../../components/progress/ProgressRing';
import PromptCard from '../../components/PromptCard';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import Typography from '../../components/Typography';
import { getActiveLists, getListInProgress } from '../../domain/lists';
import { hasVehicleWeights } from '../../domain/payload';
import { countStatuses, getProgressPercent } from '../../domain/progress';
import { useFormatter, useToday } from '../../hooks/useAppStore';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { joinDetails } from '../../i18n/phrases';
import PayloadRow from '../payload/PayloadRow';

function ProgressRow({ list, counts }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const percent = getProgressPercent(counts);
  const rowProps = {
    title: list.name,
    hasChevron: true,
    onPress: () => navigation.navigate('ListDetail', { listId: list.id }),
  };
  if (counts.total === 0)
    return <Row icon="bag-check" subtitle={t('lists.itemCount', { count: 0 })} {...rowProps} />;

  const ring = (
    <ProgressRing percent={percent} size={60} strokeWidth={6}>
      <Typography variant="captionStrong" allowFontScaling={false}>
        {formatter.formatPercent(percent)}
      </Typography>
    </ProgressRing>
  );
  const missingText = counts.missing > 0 && t('lists.missingCount', { count: counts.missing });
  return (
    <Row
      leading={ring}
      subtitle={joinDetails([t('lists.packedOfTotal', counts), missingText])}
      {...rowProps}
    />
  );
}

function NoListPrompt({ hasLists }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const action = hasLists
    ? { label: t('cockpit.showLists'), onPress: () => openTab('Lists', { filter: 'all' }) }
    : { icon: 'add', label: t('lists.createFirst'), onPress: () => navigation.navigate('NewList') };
  return (
    <PromptCard
      icon="bag-check"
      message={hasLists ? t('cockpit.nothingInProgress') : t('lists.emptyMessage')}
      action={action}
    />
  );
}

export default function ListInProgress({ data }) {
  const { t } = useTranslation();
  const list = getListInProgress(data, useToday());
  const showsPayload = hasVehicleWeights(data.vehicle);
  return (
    <>
      <SectionHeader title={t('cockpit.inProgress')} />
      {!list && <NoListPrompt hasLists={getActiveLists(data.lists).length > 0} />}
      {(list || showsPayload) && (
        <RowGroup>
          {list && <ProgressRow list={list} counts={countStatuses(data.itemsByListId[list.id])} />}
          {showsPayload && <PayloadRow data={data} listId={list?.id} />}
        </RowGroup>
      )}
    </>
  );
}
