import { addYears } from 'date-fns/addYears';
import { startOfYear } from 'date-fns/startOfYear';

import { getStateChangeDates } from '../../domain/deadlines';
import { buildWidgetContent } from '../buildWidgetContent';
import { widgetStyle } from '../widgetStyle';

/** Returns one WidgetKit entry for `now` and one for each later day on which the content changes. */
export function buildTimeline(snapshot, now) {
  // A short date omits the current year, so the labels also change on 1 January.
  const nextYearStart = startOfYear(addYears(now, 1));
  const changeTimes = [...snapshot.nextDeadlines.flatMap(getStateChangeDates), nextYearStart]
    .filter((date) => date > now)
    .map((date) => date.getTime())
    .sort((first, second) => first - second);

  return [now.getTime(), ...new Set(changeTimes)].map((time) => {
    const date = new Date(time);
    return { date, props: { content: buildWidgetContent(snapshot, date), style: widgetStyle } };
  });
}
