import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Words = string | RegExp;

configure({ asyncUtilTimeout: 15_000 });

/** Waits until a check stops throwing. If it never does, the failure lists what was on screen. */
export function eventually<Result>(check: () => Result | Promise<Result>) {
  return waitFor(check, {
    interval: 25,
    onTimeout: (error) => new Error(`${error.message}\n\nOn screen: ${readScreen().join(' | ')}`),
  });
}

function readScreen() {
  return screen.queryAllByText(/./).map(wordsOf);
}

/** Waits for these words, and returns the frontmost text that has them. */
export function see(words: Words) {
  return eventually(() => lastOf(screen.queryAllByText(words), `Nothing says ${words}`));
}

/** Waits for these words to leave the screen. */
export function seeNo(words: Words) {
  return eventually(() => expect(screen.queryAllByText(words).map(wordsOf)).toEqual([]));
}

/** Waits for an enabled control with this text or label, and taps the frontmost one. */
export async function tap(words: Words) {
  const control = await findControl(words);
  await act(async () => fireEvent.press(control));
}

/** Taps twice before the screen can redraw, as happens on a slow phone. */
export async function doubleTap(words: Words) {
  const control = await findControl(words);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** The screen may redraw just as a wait ends, and an element that it dropped takes no events. */
async function findMounted(find: () => ReactTestInstance): Promise<ReactTestInstance> {
  const found = await eventually(find);
  const [mounted] = screen.UNSAFE_root.findAll((element) => element === found);
  return mounted ?? findMounted(find);
}

function findControl(words: Words) {
  return findMounted(() => {
    const named = [...screen.queryAllByLabelText(words), ...screen.queryAllByText(words)];
    const inDrawingOrder = screen.UNSAFE_root.findAll((element) => named.includes(element));
    return lastOf(inDrawingOrder.filter(canBeTapped), `No enabled control says ${words}`);
  });
}

/** Replaces what is in the field with this label. */
export async function type(label: Words, text: string) {
  const field = await findMounted(() => {
    const [first] = screen
      .queryAllByLabelText(label)
      .filter((element) => element.props.onChangeText);
    if (!first) throw new Error(`No field is labelled ${label}`);
    return first;
  });
  await act(async () => fireEvent.changeText(field, text));
}

/** Android's back button, or the arrow in the top bar on iOS. */
export async function goBack() {
  if (Platform.OS === 'ios') await tap('Back');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

function canBeTapped(element: ReactTestInstance | null): boolean {
  if (!element) return false;
  return element.props.onStartShouldSetResponder?.() ?? canBeTapped(element.parent);
}

function wordsOf(element: ReactTestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(wordsOf).join('');
}

function lastOf(elements: ReactTestInstance[], complaint: string) {
  const last = elements.at(-1);
  if (!last) throw new Error(complaint);
  return last;
}
