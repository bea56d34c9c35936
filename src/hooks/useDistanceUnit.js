import { selectDistanceUnit } from '../store/selectors';
import { useSelector } from './useAppStore';

export function useDistanceUnit() {
  return useSelector(selectDistanceUnit);
}
