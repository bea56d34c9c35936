import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../theme/useColors';

/** Icons are decorative: the control or text beside one carries its meaning. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
