import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createDevice } from './device';
import App from '../../App';

/** Long enough for pending promises, a frame and a list batch. */
const UPDATE_DELAY_MS = 100;

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const runningApps = new WeakMap();

export async function advanceTime(durationMs = UPDATE_DELAY_MS) {
  // Effects run when act ends, so the second call runs the work that they start.
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS));
}

/** Starts a new app process on device, ending the previous one. */
export async function launchApp(device) {
  runningApps.get(device)?.unmount();
  runningApps.set(device, render(<App services={device} />));
  await advanceTime();
  return device;
}

export async function launchOnNewDevice(options) {
  return launchApp(await createDevice(options));
}

export async function resumeApp(device) {
  act(device.system.emitResume);
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openDay(date) {
  return pressElement(screen.getByTestId(`overview-${date}`));
}

export async function openSetting(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Leaves the app on the Day detail of date. */
export async function markImportant(date) {
  await openDay(date);
  await pressElement(screen.getByRole('switch'));
}

export async function deleteAllData() {
  await openSetting('Delete all data');
  await pressButton('Delete');
}

/** Gives a virtualized list a viewport that holds every item, and waits until all have rendered. */
export async function renderWholeList(testId, itemPattern) {
  const list = screen.getByTestId(testId);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 100_000 } } });
  fireEvent(list, 'contentSizeChange', 390, 100_000);
  let itemCount;
  do {
    itemCount = screen.getAllByTestId(itemPattern).length;
    await advanceTime();
  } while (screen.getAllByTestId(itemPattern).length > itemCount);
  return screen.getAllByTestId(itemPattern);
}

export function listDayCards() {
  return renderWholeList('forecast-list', /^day-card-/);
}

export async function findDayCard(date) {
  await listDayCards();
  return screen.getByTestId(`day-card-${date}`);
}

export async function queryDayCard(date) {
  return within(await findDayCard(date));
}

/** Lists every text and accessibility label of the visible screen. */
export function listScreenTexts() {
  const texts = screen
    .getAllByText(/./)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels];
}
