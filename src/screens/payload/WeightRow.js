import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatter } from '../../hooks/useAppStore';

export default function WeightRow({ grams, ...props }) {
  const formatter = useFormatter();
  const weight = <Typography variant="bodyStrong">{formatter.formatWeight(grams)}</Typography>;
  return <Row detail={weight} {...props} />;
}
