import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosPicker } from './ios-picker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const nine = new Date('2027-03-12T09:00+05:30');
const ten = new Date('2027-03-12T10:00+05:30');
const props = {
  mode: 'datetime',
  value: nine,
  title: 'Pickup time',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const wheels = () => screen.UNSAFE_getByType('NativePicker');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

it("shows India's time in the app's language", () => {
  render(<IosPicker {...props} language="hi" />);

  expect(wheels().props).toMatchObject({ timeZoneName: 'Asia/Kolkata', locale: 'hi-IN' });
});

it('confirms once, with the time on the wheels', () => {
  render(<IosPicker {...props} />);
  fireEvent(wheels(), 'valueChange', {}, ten);

  press('Done');

  expect(props.onConfirm.mock.calls).toEqual([[ten]]);
});

it('confirms the earliest allowed time when the starting value is too early', () => {
  render(<IosPicker {...props} minimumDate={ten} />);

  press('Done');

  expect(props.onConfirm).toHaveBeenCalledWith(ten);
});

it('can be cancelled', () => {
  render(<IosPicker {...props} />);

  press('Cancel');

  expect(props.onCancel).toHaveBeenCalled();
});
