import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Confetti from '../../components/illustrations/Confetti';
import SegmentedBar from '../../components/progress/SegmentedBar';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import SelectableRow from '../../components/SelectableRow';
import { getCheckedStepIds, isCheckFinished } from '../../domain/departureCheck';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useSelector, useToday } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { layout } from '../../theme/layout';
import { useDepartureSteps } from './useDepartureSteps';

const selectIsFinished = ({ data, today }) => isCheckFinished(data.departureCheck, today);

export default function DepartureCheckScreen({ navigation }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const store = useAppStore();
  const steps = useDepartureSteps();
  const departureCheck = useSelector((state) => state.data.departureCheck);
  const checkedStepIds = getCheckedStepIds(departureCheck, useToday());
  const isFinished = useSelector(selectIsFinished);

  useLayoutEffect(() => {
    if (selectIsFinished(store.getState())) store.actions.clearDepartureCheck();
  }, [store]);

  useAnnouncement(isFinished && t('pack.readyTitle'));

  function toggleStep(stepId) {
    store.actions.toggleDepartureStep({ stepId });
    if (selectIsFinished(store.getState())) store.services.device.playSuccessHaptic();
    else store.services.device.playTapHaptic();
  }

  const editAction = {
    label: t('departure.editSteps'),
    onPress: () => navigation.navigate('DepartureSteps'),
  };

  if (steps.length === 0) {
    return (
      <Screen title={t('departure.title')} exit="back">
        <ScrollContent>
          <EmptyState
            illustration="checkmark"
            title={t('departure.emptyTitle')}
            message={t('departure.emptyMessage')}
            action={editAction}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('departure.title')}
      exit="back"
      actions={<IconButton icon="create-outline" {...editAction} />}
    >
      <View style={layout.toolbar}>
        <SegmentedBar
          segments={[{ value: checkedStepIds.length, color: 'chartGreen' }]}
          total={steps.length}
        />
      </View>
      <ScrollContent>
        <RowGroup>
          {steps.map(({ id, title }) => (
            <SelectableRow
              key={id}
              isLarge
              title={title}
              isSelected={checkedStepIds.includes(id)}
              onPress={() => toggleStep(id)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <View style={layout.footer}>
        {isFinished ? (
          <>
            <Button icon="navigate" label={t('pack.readyTitle')} onPress={closeScreen} />
            <Confetti />
          </>
        ) : (
          <Caption variant="bodyStrong" align="center">
            {t('departure.stepsLeft', { count: steps.length - checkedStepIds.length })}
          </Caption>
        )}
      </View>
    </Screen>
  );
}
