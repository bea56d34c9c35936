import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import { estimatePayload, getLoadedLists } from '../../domain/payload';
import { useFormatter, useToday } from '../../hooks/useAppStore';
import { describePayload, joinDetails } from '../../i18n/phrases';

/** The remaining payload with the list `listId` loaded. It opens the Payload screen. */
export default function PayloadRow({ data, listId }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const estimate = estimatePayload(data, getLoadedLists(data, { preferredListId: listId, today }));
  const isOverweight = estimate.remainingGrams < 0;
  const { unweighedCount } = estimate;
  return (
    <Row
      icon={isOverweight ? 'warning' : 'scale'}
      tone={isOverweight ? 'danger' : 'success'}
      title={describePayload(estimate, { t, formatter })}
      titleColor={isOverweight ? 'danger' : 'text'}
      subtitle={joinDetails([
        t('payload.title'),
        unweighedCount > 0 && t('payload.unweighedShort', { count: unweighedCount }),
      ])}
      hasChevron
      onPress={() => navigation.navigate('Payload', { listId })}
    />
  );
}
