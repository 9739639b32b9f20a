import { DEFAULT_FUEL_PLAN, remindersDue, scheduleFuel } from './plan';

test.each([50_000, 49_990])('%d m at 25 km/h takes 120 g and 1000 ml, in six reminders', (distanceM) => {
  const { total, reminders } = scheduleFuel(DEFAULT_FUEL_PLAN, distanceM, 25);
  expect(total).toEqual({ carbsG: 120, fluidMl: 1000 });
  expect(reminders.map(({ atMin }) => atMin)).toEqual([20, 40, 60, 80, 100, 120]);
  expect(reminders.map(({ atM }) => Math.round(atM))).toEqual([8333, 16_667, 25_000, 33_333, 41_667, distanceM]);
  for (const { carbsG, fluidMl } of reminders) expect([carbsG, Math.round(fluidMl)]).toEqual([20, 167]);
});

test('a ride shorter than the interval has totals and no reminder', () => {
  expect(scheduleFuel(DEFAULT_FUEL_PLAN, 5000, 25)).toMatchObject({
    total: { carbsG: 12, fluidMl: 100 },
    reminders: [],
  });
});

test('a reminder falls due on its minute of riding', () => {
  expect([1_199_999, 1_200_000, 2_400_000].map((ms) => remindersDue(DEFAULT_FUEL_PLAN, ms))).toEqual([0, 1, 2]);
});
