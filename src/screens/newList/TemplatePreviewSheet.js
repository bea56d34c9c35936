import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ItemName from '../../components/items/ItemName';
import Sheet from '../../components/overlay/Sheet';
import Typography from '../../components/Typography';
import { groupBy } from '../../domain/collections';
import { describeDrafts } from '../../i18n/phrases';
import { layout } from '../../theme/layout';

export default function TemplatePreviewSheet({ drafts, onClose }) {
  const { t } = useTranslation();
  const groups = [...groupBy(drafts, (draft) => draft.categoryName)];
  return (
    <Sheet title={t('templates.preview')} onClose={onClose}>
      <Caption variant="body">{describeDrafts(drafts, t)}</Caption>
      {groups.map(([categoryName, categoryDrafts]) => (
        <Card key={categoryName} style={layout.tightStack}>
          <View style={layout.row}>
            <IconTile icon={categoryDrafts[0].categoryIcon} tone="success" size={32} />
            <Typography role="heading" variant="bodyStrong" style={layout.fill}>
              {categoryName}
            </Typography>
          </View>
          <Typography variant="small">
            {categoryDrafts.map((draft, index) => (
              <Fragment key={draft.name}>
                {index > 0 && ', '}
                <ItemName item={draft} />
              </Fragment>
            ))}
          </Typography>
        </Card>
      ))}
    </Sheet>
  );
}
