import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import ChipGroup from '../../components/ChipGroup';
import Sheet from '../../components/overlay/Sheet';
import TaskProgress from '../../components/progress/TaskProgress';
import StatusMessage from '../../components/StatusMessage';
import { sumBy } from '../../domain/collections';
import { isAdvancedExport } from '../../domain/premium';
import { countStatuses } from '../../domain/progress';
import { useSelector } from '../../hooks/useAppStore';
import { selectExportFileName } from '../../store/shareLists';
import { usePremiumGate } from '../paywall/usePremiumGate';
import AdvancedOptions from './AdvancedOptions';
import FormatCards from './FormatCards';
import { useExport } from './useExport';

const COUNT_NAMES_BY_SCOPE = { all: 'total', missing: 'missing' };

export default function ExportSheet({ list, onClose }) {
  const { t } = useTranslation();
  const { requirePremium } = usePremiumGate();
  const [options, setOptions] = useState({
    format: 'pdf',
    scope: 'all',
    includesPhotos: false,
    listIds: [list.id],
  });
  const itemsByListId = useSelector((state) => state.data.itemsByListId);
  const fileName = useSelector((state) => selectExportFileName(state, options));
  const { startExport, isExporting, progress, hasFailed } = useExport(onClose);

  const countItems = (scope) =>
    sumBy(
      options.listIds,
      (listId) => countStatuses(itemsByListId[listId])[COUNT_NAMES_BY_SCOPE[scope]],
    );
  const isAllowed = async (nextOptions) =>
    !isAdvancedExport(nextOptions) || requirePremium('export');
  const isEmpty = countItems(options.scope) === 0;
  const scopeOptions = Object.keys(COUNT_NAMES_BY_SCOPE).map((scope) => ({
    value: scope,
    label: `${t(`export.scopes.${scope}`)} ${countItems(scope)}`,
  }));

  async function changeOptions(changes) {
    const nextOptions = { ...options, ...changes };
    if (await isAllowed(nextOptions)) setOptions(nextOptions);
  }

  async function shareFile() {
    if (await isAllowed(options)) startExport(options);
  }

  const footer = (
    <>
      {isEmpty && <StatusMessage tone="warning" message={t(`export.empty.${options.scope}`)} />}
      {hasFailed && <StatusMessage tone="danger" message={t('export.failed')} />}
      {isExporting ? (
        <TaskProgress label={t('export.working')} progress={progress} />
      ) : (
        <Caption align="center">{fileName}</Caption>
      )}
      <Button
        icon="share-outline"
        label={hasFailed ? t('common.retry') : t(`export.formats.${options.format}.share`)}
        disabled={isEmpty}
        isBusy={isExporting}
        onPress={shareFile}
      />
    </>
  );

  return (
    <Sheet title={t('export.title', { name: list.name })} footer={footer} onClose={onClose}>
      <FormatCards value={options.format} onSelect={(format) => changeOptions({ format })} />
      <ChipGroup
        options={scopeOptions}
        value={options.scope}
        onSelect={(scope) => changeOptions({ scope })}
      />
      <AdvancedOptions options={options} onChange={changeOptions} />
    </Sheet>
  );
}
