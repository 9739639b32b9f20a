import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { Fix } from '@/lib/ride/fix';
import type { TrackPoint } from '@/lib/track/route';
import { launch } from '@/startup/app';
import { useOverlays } from '@/stores/overlays';
import { createFakePhone, fileNamed, type FakePhone } from './fakeParts';
import { gpxOf } from './sampleRoutes';

export { screen };

/** Does something to the phone, then lets promises, jobs and short timers run out. */
export const settle = (ms = 200, first = () => {}) => act(() => (first(), jest.advanceTimersByTimeAsync(ms)));

/** Launches the real screens on a fake phone. Launching again on the same store is a restart. */
export async function renderApp(phone: FakePhone = createFakePhone(), initialUrl = '/') {
  if (isMounted) screen.unmount();
  useOverlays.setState(useOverlays.getInitialState());
  launch(phone.parts);
  renderRouter('./app', { initialUrl });
  isMounted = true;
  await settle();
  await settle();
  return phone;
}

let isMounted = false;
afterEach(() => void (isMounted = false));

export const restart = ({ store, secrets, weather, nowMs }: FakePhone, before?: (phone: FakePhone) => void) => {
  const phone = createFakePhone({ store, secrets, weather, nowMs });
  before?.(phone);
  return renderApp(phone);
};

/** Presses the topmost control with this label or text. */
export async function press(name: string | RegExp) {
  const labelled = screen.queryAllByLabelText(name).filter((element) => element.props.onResponderRelease);
  fireEvent.press((labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1));
  await settle();
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function chooseFiles(phone: FakePhone, ...files: FakePhone['chosenFiles']) {
  phone.chosenFiles.push(...files);
  await press('Add a route');
  await press('GPX file');
}

/** Ends on Route detail. */
export async function importRoute(phone: FakePhone, points: TrackPoint[], name = 'Test route') {
  await chooseFiles(phone, fileNamed(`${name}.gpx`, gpxOf(points)));
  await press('Save');
}

export async function deliver(phone: FakePhone, fixes: Iterable<Fix>) {
  await act(() => phone.deliver(fixes));
  await settle();
}

export async function pickDeparture(atMs: number) {
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(atMs));
  await settle();
}

/** All the text inside an element, with a space between its pieces. */
export function textOf(testID: string): string {
  const gather = (node): string[] => (typeof node === 'string' ? [node] : node.children.flatMap(gather));
  return gather(screen.getByTestId(testID))
    .join(' ')
    .replace(/[\ue000-\uf8ff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
