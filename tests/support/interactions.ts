import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { toLocalNoon } from '@/lib/dates';

import { assertControlsAreAccessible } from './accessibility-audit';

// Enough rounds for a write, the navigation after it and the next screen's queries.
const SETTLE_ROUND_COUNT = 6;
const SETTLE_ROUND_MS = 20;

let interactionCount = 0;

/** Returns the number of taps and keystrokes that `steps` performs. */
export async function countInteractions(steps) {
  const initialCount = interactionCount;
  await steps();
  return interactionCount - initialCount;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, writes and navigation finish. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await advanceTime(SETTLE_ROUND_MS);
  assertControlsAreAccessible();
}

function toNamePattern(name) {
  return name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Lists the visible controls named `name`, and the rows whose name starts with it. */
export function queryControls(name) {
  return screen.queryAllByLabelText(toNamePattern(name)).filter((element) => element.props.onClick);
}

/** Returns the topmost match: a sheet or dialog comes after the screen under it. */
export function getControl(name) {
  const matches = queryControls(name);
  const control = matches.findLast(isInsideModal) ?? matches.at(-1);
  if (!control) throw new Error(`No visible control is named "${name}". Visible text: ${getVisibleText()}`);
  return control;
}

function isInsideModal(element) {
  return element !== null && (element.type === 'Modal' || isInsideModal(element.parent));
}

/** Returns all text on the visible screen, in order, separated by ` | `. */
export function getVisibleText() {
  return screen
    .queryAllByText(/./s)
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''))
    .join(' | ');
}

export async function tap(name) {
  interactionCount += 1;
  fireEvent.press(getControl(name));
  await settleApp();
}

export function getInput(label) {
  const input = screen.queryAllByLabelText(label).findLast((element) => element.type === 'TextInput');
  if (!input) throw new Error(`No visible input is labelled "${label}". Visible text: ${getVisibleText()}`);
  return input;
}

/** Counts one tap to focus the input, unless `isFocused`, and one keystroke for each character. */
export async function typeInto(label, text, { isFocused = false } = {}) {
  interactionCount += (isFocused ? 0 : 1) + text.length;
  fireEvent(getInput(label), 'focus', { nativeEvent: {} });
  fireEvent.changeText(getInput(label), text);
  await settleApp();
}

export async function chooseOption(pickerLabel, optionLabel) {
  await tap(pickerLabel);
  await tap(optionLabel);
}

/** Answers the platform's own date picker, and returns the props that the app gave it. */
export async function pickDate(fieldLabel, date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tap(fieldLabel);
  const props =
    Platform.OS === 'ios' ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.lastCall[0];
  await act(async () => props.onValueChange({}, toLocalNoon(date)));
  await (Platform.OS === 'ios' ? tap('Done') : settleApp());
  return props;
}

/** Opens a route as a link would. */
export async function navigateTo(url) {
  act(() => router.navigate(url as Href));
  await settleApp();
}

export async function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await settleApp();
}

export async function openSettings(app) {
  await app.launch();
  await tap('Settings');
}

/** Taps a control that opens the file picker, and answers it with `content`. */
export async function pickFile(app, controlName, content) {
  app.services.files.queuePickedFile('file', content);
  await tap(controlName);
}

export async function pressAndroidBackButton() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}
