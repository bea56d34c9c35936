import SegmentedBar from './SegmentedBar';

export default function PackingBar({ counts: { packed, missing, total } }) {
  const segments = [
    { value: packed, color: 'chartGreen' },
    { value: missing, color: 'chartRed' },
  ];
  return <SegmentedBar segments={segments} total={total} />;
}
