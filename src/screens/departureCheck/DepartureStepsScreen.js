import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import LinkButton from '../../components/LinkButton';
import TextPromptSheet from '../../components/overlay/TextPromptSheet';
import ReorderableRow from '../../components/ReorderableRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../forms/fieldSchemas';
import { useActions } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';
import { useDepartureSteps } from './useDepartureSteps';

export default function DepartureStepsScreen() {
  const { t } = useTranslation();
  const actions = useActions();
  const { openOverlay, confirmAction } = useOverlays();
  const steps = useDepartureSteps();

  function editStep(step) {
    openOverlay(TextPromptSheet, {
      title: step?.title ?? t('departure.addStep'),
      initialText: step?.title,
      schema: createTextSchema(t, MAX_TITLE_LENGTH),
      fieldProps: { label: t('departure.step') },
      deleteAction: step && {
        label: t('departure.deleteStep'),
        onPress: () => actions.deleteDepartureStep({ stepId: step.id }),
      },
      onSave: (title) => actions.saveDepartureStep({ stepId: step?.id, title }),
    });
  }

  async function restoreDefaults() {
    const confirmation = {
      title: t('departure.title'),
      message: t('departure.restoreMessage'),
      confirmLabel: t('departure.restoreDefaults'),
    };
    if (await confirmAction(confirmation)) actions.restoreDefaultDepartureSteps();
  }

  return (
    <Screen title={t('departure.editSteps')} exit="back">
      <ScrollContent>
        {steps.length > 0 && (
          <RowGroup>
            {steps.map((step, index) => (
              <ReorderableRow
                key={step.id}
                title={step.title}
                index={index}
                rowCount={steps.length}
                onPress={() => editStep(step)}
                onMove={(offset) => actions.moveDepartureStep({ stepId: step.id, offset })}
              />
            ))}
          </RowGroup>
        )}
        <LinkButton label={t('departure.restoreDefaults')} onPress={restoreDefaults} />
      </ScrollContent>
      <View style={layout.footer}>
        <Button icon="add" label={t('departure.addStep')} onPress={editStep} />
      </View>
    </Screen>
  );
}
