import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePickerService } from '../../src/services/datePicker';
import { emitEvent, getButton, launchApp, press, pressInOrder } from '../support/renderApp';
import { createSeededServices } from '../support/seedData';

const chooseNativeDate = Platform.select({
  android: (date) =>
    emitEvent(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)),
  async ios(date) {
    await emitEvent(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, date));
    await press('Done');
  },
});

test("the platform's date picker fills a date field", async () => {
  await launchApp({ ...(await createSeededServices()), datePicker: datePickerService });
  await pressInOrder('Add a document', /^Expires/);

  await chooseNativeDate(new Date(2029, 3, 17, 0, 30));

  expect(getButton('Expires: 17 Apr 2029')).toBeOnTheScreen();
});
