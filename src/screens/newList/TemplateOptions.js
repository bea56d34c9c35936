import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTemplateItems, TEMPLATES } from '../../catalog/templates';
import Caption from '../../components/Caption';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import SelectableRow from '../../components/SelectableRow';
import { toggleValue } from '../../domain/collections';
import { useOverlays } from '../../hooks/useOverlays';
import { describeDrafts } from '../../i18n/phrases';
import TemplatePreviewSheet from './TemplatePreviewSheet';

function TemplateRow({ template, ...props }) {
  const { t } = useTranslation();
  const subtitle = useMemo(
    () => describeDrafts(getTemplateItems([template.id], t), t),
    [template, t],
  );
  return (
    <SelectableRow
      icon={template.icon}
      title={t(`catalog.templates.${template.id}`)}
      subtitle={subtitle}
      {...props}
    />
  );
}

/** `drafts` are the items that the chosen `templateIds` would add. */
export default function TemplateOptions({ title, templateIds, drafts, offersEmptyList, onChange }) {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const previewAction = {
    label: t('templates.preview'),
    onPress: () => openOverlay(TemplatePreviewSheet, { drafts }),
  };
  return (
    <>
      <SectionHeader title={title} action={drafts.length > 0 && previewAction} />
      <RowGroup>
        {offersEmptyList && (
          <SelectableRow
            icon="add"
            iconSize={40}
            title={t('templates.emptyList')}
            isSelected={templateIds.length === 0}
            onPress={() => onChange([])}
          />
        )}
        {TEMPLATES.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            isSelected={templateIds.includes(template.id)}
            onPress={() => onChange(toggleValue(templateIds, template.id))}
          />
        ))}
      </RowGroup>
      <Caption>{t('templates.hint')}</Caption>
    </>
  );
}
