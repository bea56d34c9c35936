import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import { layout } from '../../theme/layout';

export default function RenderErrorScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={[layout.fill, layout.center, layout.content]}>
        <EmptyState
          illustration="warning"
          title={t('recovery.renderErrorTitle')}
          message={t('recovery.renderErrorMessage')}
          action={{ variant: 'filled', label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    </Screen>
  );
}
