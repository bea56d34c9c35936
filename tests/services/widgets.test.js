import { failNextWrite, readWidget, resetWidgets } from '../widgets/widgetHost';

import { createWidgetService } from '../../src/services/widgets';
import { buildDeadline, buildSnapshot } from '../widgets/buildSnapshot';

const widgets = createWidgetService();

beforeEach(resetWidgets);

test('replaces all earlier content with an empty snapshot', async () => {
  await widgets.publish(buildSnapshot({ openCount: 4, nextDeadlines: [buildDeadline()] }));

  await widgets.publish(buildSnapshot());

  expect(readWidget('medium').texts).toEqual(['No open items', 'No deadlines']);
});

test('rejects when the snapshot cannot be stored', async () => {
  failNextWrite(new Error('Write failed'));

  await expect(widgets.publish(buildSnapshot())).rejects.toThrow('Write failed');
});
