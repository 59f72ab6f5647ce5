import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidPicker } from './android-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const native = jest.mocked(DateTimePickerAndroid);
const todayAtNine = new Date('2027-03-12T09:00+05:30');
const tomorrowAtNine = new Date('2027-03-13T09:00+05:30');
const tomorrowAtSix = new Date('2027-03-13T18:00+05:30');
const props = { mode: 'datetime', value: todayAtNine, onConfirm: jest.fn(), onCancel: jest.fn() };

const dialog = () => native.open.mock.lastCall[0];
const choose = (date) => act(async () => dialog().onValueChange({}, date));

beforeEach(() => jest.clearAllMocks());

it("shows India's time wherever the phone is", () => {
  render(<AndroidPicker {...props} />);

  expect(dialog().timeZoneName).toBe('Asia/Kolkata');
});

it('asks for the time on the day that was just chosen', async () => {
  render(<AndroidPicker {...props} />);

  await choose(tomorrowAtNine);

  expect(dialog()).toMatchObject({ mode: 'time', value: tomorrowAtNine });
});

it('confirms once, with both the day and the time', async () => {
  render(<AndroidPicker {...props} />);
  await choose(tomorrowAtNine);

  await choose(tomorrowAtSix);

  expect(props.onConfirm.mock.calls).toEqual([[tomorrowAtSix]]);
});

it.each(['date', 'time'])('confirms a %s after one dialog', async (mode) => {
  render(<AndroidPicker {...props} mode={mode} />);

  await choose(tomorrowAtSix);

  expect(props.onConfirm).toHaveBeenCalledWith(tomorrowAtSix);
});

it('cancels when the second dialog is dismissed', async () => {
  render(<AndroidPicker {...props} />);
  await choose(tomorrowAtNine);

  await act(async () => dialog().onDismiss());

  expect(props.onCancel).toHaveBeenCalled();
});

it('does not reopen when its screen redraws', () => {
  const { rerender } = render(<AndroidPicker {...props} />);

  rerender(<AndroidPicker {...props} value={new Date(todayAtNine)} />);

  expect(native.open).toHaveBeenCalledTimes(1);
});

it('closes its dialog when its screen goes away', () => {
  const { unmount } = render(<AndroidPicker {...props} />);

  unmount();

  expect(native.dismiss).toHaveBeenCalledWith('date');
});
