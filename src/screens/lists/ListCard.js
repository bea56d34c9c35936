import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '../../components/Badge';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import PackingBar from '../../components/progress/PackingBar';
import Typography from '../../components/Typography';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatter, useToday } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { describeProgress, joinDetails } from '../../i18n/phrases';
import { LIST_TYPE_TILES } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { getStateStyle } from '../../theme/stateStyles';
import TripCountdown from './TripCountdown';

export default function ListCard({ list, counts, children, ...props }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const changeDate = toCalendarDate(new Date(list.updatedAt));
  const changeText =
    changeDate === toCalendarDate(today)
      ? t('lists.changedToday')
      : t('lists.changedOn', { date: formatter.formatShortDate(changeDate, today) });

  return (
    <Card style={layout.stack} {...props}>
      <View style={layout.row}>
        {!isNarrow && <IconTile {...LIST_TYPE_TILES[list.type]} />}
        <View style={layout.fill}>
          <Typography variant="section">{list.name}</Typography>
          <Caption>{joinDetails([t(`lists.types.${list.type}`), changeText])}</Caption>
        </View>
        <Typography variant={counts.total > 0 ? 'section' : 'label'}>
          {describeProgress(counts, { t, formatter })}
        </Typography>
      </View>
      <PackingBar counts={counts} />
      {counts.total > 0 && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Caption>{t('lists.packedOfTotal', counts)}</Caption>
            <TripCountdown list={list} />
          </View>
          {counts.missing > 0 && (
            <Badge
              label={t('lists.missingCount', { count: counts.missing })}
              {...getStateStyle('missing')}
            />
          )}
        </View>
      )}
      {children}
    </Card>
  );
}
