import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { ThemeProvider } from '@/theme';
import { ConfirmDialog, Screen, Sheet, showToast, Text, ToastHost } from '.';
import { Layer } from './overlay';

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef<{ Quote: undefined; AddCard: undefined }>();

function showOnQuote(element: ReactElement) {
  return renderAsync(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Quote">{() => <Screen title="Quote">{element}</Screen>}</Stack.Screen>
        <Stack.Screen name="AddCard">{() => <Screen title="Add a card" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: ThemeProvider },
  );
}

function aPaymentSheet(onClose = jest.fn()) {
  return (
    <Sheet visible title="Pay with" onClose={onClose}>
      <Text>Cash</Text>
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('draws no back arrow on the first screen', async () => {
  await showOnQuote(<Text>Mini</Text>);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('closes a sheet with the phone’s back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const close = jest.fn();
  await showOnQuote(aPaymentSheet(close));

  listen.mock.lastCall?.[1]();

  expect(close).toHaveBeenCalledTimes(1);
});

it('hides a sheet while another screen is in front', async () => {
  await showOnQuote(aPaymentSheet());

  act(() => navigation.navigate('AddCard'));

  expect(screen.queryByText('Cash')).toBeNull();
});

it('shows the sheet again on the way back', async () => {
  await showOnQuote(aPaymentSheet());
  act(() => navigation.navigate('AddCard'));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Cash')).toBeOnTheScreen();
});

it('holds a dialog open while its action runs', async () => {
  await showOnQuote(
    <ConfirmDialog
      visible
      loading
      title="End the trip?"
      confirmLabel="End trip"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
});

it('replaces a toast with a newer one', async () => {
  await showOnQuote(<ToastHost />);
  act(() => showToast('Link copied'));

  act(() => showToast('Card added'));

  expect(screen.getByRole('alert')).toHaveTextContent('Card added');
});

it('takes a toast away by itself', async () => {
  await showOnQuote(<ToastHost />);
  act(() => showToast('Link copied'));

  act(() => void jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Link copied')).toBeNull();
});

it('keeps a screen reader out of the screen under a sheet', async () => {
  await showOnQuote(
    <Layer>
      <Text>Mini</Text>
      {aPaymentSheet()}
    </Layer>,
  );

  expect(screen.queryByText('Mini')).toBeNull();
  expect(screen.getByText('Cash')).toBeOnTheScreen();
});

it('announces a sheet as it opens', async () => {
  await showOnQuote(aPaymentSheet());

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Pay with',
    { queue: true },
  );
});
