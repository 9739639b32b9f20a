import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { START_MS } from '@tests/support/fakeParts';
import { importRoute, press, renderApp, settle, textOf } from '@tests/support/renderApp';
import { NORTH } from '@tests/support/sampleRoutes';

async function answer(mode: string, atMs: number) {
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog.mode).toBe(mode);
  await settle(200, () => dialog.onValueChange({}, new Date(atMs)));
}

test('Android asks for the day and then the time, and a time that is past means now', async () => {
  await importRoute(await renderApp(), NORTH);
  await press(/^Departure: /);
  await answer('date', START_MS + DAY_MS);
  await answer('time', START_MS + DAY_MS + 5 * HOUR_MS);
  expect(textOf('verdict')).toContain('Leaving tomorrow at 14:00');

  await press(/^Departure: /);
  await answer('date', START_MS);
  await answer('time', START_MS - 2 * HOUR_MS);
  expect(textOf('verdict')).toContain('Leaving now');
});
