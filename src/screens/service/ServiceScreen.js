import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AddButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import SectionCardList from '../../components/SectionCardList';
import { groupByYear, sumCosts } from '../../domain/serviceLog';
import { useFormatter, useSelector } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/phrases';
import { layout } from '../../theme/layout';
import CostChart from './CostChart';
import NextServiceCard from './NextServiceCard';
import OdometerCard from './OdometerCard';
import ServiceEntryRow from './ServiceEntryRow';

const renderEntry = (entry) => <ServiceEntryRow entry={entry} />;

export default function ServiceScreen({ navigation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const serviceEntries = useSelector((state) => state.data.serviceEntries);
  const sections = groupByYear(serviceEntries).map(({ year, entries }) => ({
    key: String(year),
    title: String(year),
    detail: joinDetails(
      sumCosts(entries).map(({ minorUnits, currency }) =>
        formatter.formatMoney(minorUnits, currency),
      ),
    ),
    items: entries,
  }));
  const addEntry = () => navigation.navigate('ServiceEntryEditor');

  return (
    <Screen isTab title={t('tabs.service')}>
      <SectionCardList
        sections={sections}
        renderItem={renderEntry}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <View style={layout.stack}>
            <NextServiceCard />
            <OdometerCard />
            <CostChart entries={serviceEntries} />
          </View>
        }
        emptyState={
          <EmptyState
            illustration="toolbox"
            title={t('service.emptyTitle')}
            message={t('service.emptyMessage')}
            action={{ icon: 'add', label: t('service.addEntry'), onPress: addEntry }}
          />
        }
      />
      <AddButton isFloating label={t('service.newEntry')} onPress={addEntry} />
    </Screen>
  );
}
