import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('a render error shows a fallback from which the screens can be restored', async () => {
  let shouldThrow = true;
  function ThrowingScreen(): ReactElement {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Home</Text>;
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await render(
    <ErrorBoundary onError={jest.fn()}>
      <ThrowingScreen />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  shouldThrow = false;

  await fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
