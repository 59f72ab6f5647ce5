import { zodResolver } from '@hookform/resolvers/zod';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { NextPage } from '@/features/server-data/paged-list-view';
import { chooseLanguage } from '@/i18n';
import { ThemeProvider } from '@/theme';
import { Avatar, Button, FormTextField, RouteRail, Stars, Stepper, SwitchRow, TextField } from '.';

const show = (element: ReactElement) => renderAsync(element, { wrapper: ThemeProvider });

function NoteForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ note: z.string().min(1, 'required') })),
    defaultValues: { note: '' },
  });
  return (
    <>
      <FormTextField control={control} name="note" label="Note" />
      <Button label="Save" onPress={() => void handleSubmit(jest.fn())()} />
    </>
  );
}

afterEach(() => act(() => chooseLanguage(null)));

it('ignores taps on a button that is loading', async () => {
  const book = jest.fn();
  await show(<Button label="Book" loading onPress={book} />);

  await userEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(book).not.toHaveBeenCalled();
});

it('words a schema’s refusal under its field', async () => {
  await show(<NoteForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('This cannot be left empty.');
});

it('words a field’s problem in Hindi', async () => {
  chooseLanguage('hi');

  await show(<TextField label="कोड" error="invalid_code" />);

  expect(screen.getByRole('alert')).toHaveTextContent('6 अंकों का कोड डालें।');
});

it('stops a stepper at its maximum', async () => {
  await show(<Stepper label="seats" value={4} max={4} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase seats' })).toBeDisabled();
});

it('reports the star that was tapped', async () => {
  const rate = jest.fn();
  await show(<Stars value={0} onChange={rate} />);

  await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(rate).toHaveBeenCalledWith(4);
});

it('flips a switch from anywhere on its row', async () => {
  const change = jest.fn();
  await show(<SwitchRow label="Instant booking" value={false} onChange={change} />);

  await userEvent.press(screen.getByText('Instant booking'));

  expect(change).toHaveBeenCalledWith(true);
});

it.each(['Pickup: Koramangala', 'Stop 1: Hebbal', 'Drop-off: Airport'])(
  'reads "%s" from a route',
  async (words) => {
    await show(
      <RouteRail stops={[{ label: 'Koramangala' }, { label: 'Hebbal' }, { label: 'Airport' }]} />,
    );

    expect(screen.getByLabelText(words)).toBeOnTheScreen();
  },
);

it.each([
  ['asha', 'A'],
  [' Vikram K. Shetty ', 'VS'],
  ['प्रिया शर्मा', 'पश'],
  ['🚕 Ravi', 'R'],
])('shows "%s" with no photo as %s', async (name, initials) => {
  await show(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('asks for a list’s next page on Show more', async () => {
  const list = { hasNextPage: true, fetchNextPage: jest.fn().mockResolvedValue({}) };
  await show(<NextPage list={list} />);

  await userEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(list.fetchNextPage).toHaveBeenCalledTimes(1);
});
