import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import Motorhome from '../../components/illustrations/Motorhome';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useSelector } from '../../hooks/useAppStore';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import SettingRow from './SettingRow';

export default function VehicleRows() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const vehicle = useSelector((state) => state.data.vehicle);
  const picture = (
    <Svg aria-hidden width={84} height={60}>
      <Rect width={84} height={60} rx={radii.control} fill={colors.successFill} />
      <Motorhome x={6} y={10} scale={0.36} />
    </Svg>
  );
  return (
    <RowGroup>
      <Row
        leading={picture}
        title={vehicle.name}
        subtitle={t('vehicle.summary')}
        hasChevron
        onPress={() => navigation.navigate('VehicleEditor')}
      />
      <SettingRow
        icon="scale"
        title={t('payload.title')}
        onPress={() => navigation.navigate('Payload')}
      />
    </RowGroup>
  );
}
