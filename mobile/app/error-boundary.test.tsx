import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { renderScreen } from '@/testing/render';
import { ErrorBoundary } from './error-boundary';

test('a crash shows the error screen, and trying again brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Flaky() {
    if (broken) throw new Error('Cannot draw');
    return <Text>Today</Text>;
  }

  await renderScreen(
    <ErrorBoundary>
      <Flaky />
    </ErrorBoundary>,
  );
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Today')).toBeOnTheScreen();
});
