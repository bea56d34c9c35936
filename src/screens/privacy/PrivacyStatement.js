import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Typography from '../../components/Typography';
import { layout } from '../../theme/layout';

const TOPIC_ICONS = {
  local: 'phone-portrait',
  sharing: 'share',
  purchases: 'card',
  permissions: 'camera',
  backups: 'save',
};

export default function PrivacyStatement() {
  const { t } = useTranslation();
  return Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
    <Card key={topic} style={layout.tightStack}>
      <View style={layout.row}>
        <IconTile icon={icon} tone="success" size={32} />
        <Typography role="heading" variant="bodyStrong" style={layout.fill}>
          {t(`privacy.topics.${topic}.title`)}
        </Typography>
      </View>
      <Caption variant="small">{t(`privacy.topics.${topic}.text`)}</Caption>
    </Card>
  ));
}
