import { renderAsync, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@/theme';
import { CountdownRing } from './countdown-ring';

it('never counts down past nought', async () => {
  await renderAsync(<CountdownRing secondsLeft={-2} totalSeconds={20} />, {
    wrapper: ThemeProvider,
  });

  expect(screen.getByRole('timer')).toHaveAccessibleName('0 seconds left');
});
