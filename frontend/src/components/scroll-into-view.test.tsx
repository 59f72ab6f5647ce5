import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { ThemeProvider } from '@/theme';
import { FieldMessage, Screen } from '.';

const ERROR_Y = 300;
const { scrollTo } = jest.mocked(ScrollView.prototype);

const Form = ({ errors = [] }: { errors?: string[] }) => (
  <Screen>
    {errors.map((error) => (
      <FieldMessage key={error} error={error} />
    ))}
  </Screen>
);

function showFormScrolledTo(y: number) {
  render(<Form />, { wrapper: ThemeProvider });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } });
}

function refuse(...errors: string[]) {
  screen.rerender(<Form errors={errors} />);
  act(() => void jest.advanceTimersByTime(20));
}

beforeEach(() => {
  jest.useFakeTimers();
  scrollTo.mockClear();
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, report) => report(0, ERROR_Y, 200, 16));
});

it('scrolls back to the field of an error that is out of view', () => {
  showFormScrolledTo(500);

  refuse('That is too much.');

  expect(scrollTo).toHaveBeenCalledWith({ y: ERROR_Y - 120 });
});

it('stays put for an error that is in view', () => {
  showFormScrolledTo(0);

  refuse('That is too much.');

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls once when several errors appear together', () => {
  showFormScrolledTo(500);

  refuse('That is too much.', 'Choose a card.');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
