import { createFakePhone } from '@tests/support/fakeParts';
import { press, renderApp, screen, settle } from '@tests/support/renderApp';

test('a screen that throws shows the error boundary, and "Try again" brings the app back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await renderApp();
  const broken = jest.spyOn(phone.online, 'get').mockImplementation(() => {
    throw new Error('Broken');
  });
  await press('Generate');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken.mockRestore();
  await press('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  quiet.mockRestore();
});

test('a slow action shows that it is busy, and a second tap does not repeat it', async () => {
  const phone = createFakePhone();
  const current = jest.spyOn(phone.parts.locator, 'current').mockReturnValue(new Promise(() => {}));
  await renderApp(phone, '/generate');
  await press('Start from my location');
  await settle(600);
  expect(screen.getByRole('button', { name: 'Start from my location' })).toBeBusy();
  await press('Start from my location');
  expect(current).toHaveBeenCalledTimes(1);
});
