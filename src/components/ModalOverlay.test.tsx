import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { useBackHandler } from './hooks/useBackHandler';
import { ModalHost } from './ModalHost';
import { ModalOverlay } from './ModalOverlay';

const onClose = jest.fn();

function Page({ isSheetOpen }: { readonly isSheetOpen: boolean }): ReactElement {
  useBackHandler(true, () => undefined);
  return (
    <ModalHost>
      <Text>Page</Text>
      {isSheetOpen && (
        <ModalOverlay placement="bottom" onClose={onClose}>
          <Text>Sheet</Text>
        </ModalOverlay>
      )}
    </ModalHost>
  );
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader reaches only the modal', async () => {
  await render(<Page isSheetOpen />);
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Page')).toBeNull();
});

test('a screen reader reaches the page again after the modal closes', async () => {
  await render(<Page isSheetOpen />);
  await screen.rerender(<Page isSheetOpen={false} />);
  expect(screen.getByText('Page')).toBeOnTheScreen();
});

test("Android's Back closes the modal, also when the page below has rendered since", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await render(<Page isSheetOpen={false} />);
  await screen.rerender(<Page isSheetOpen />);
  await screen.rerender(<Page isSheetOpen />);

  const newestListener = addListener.mock.lastCall?.[1] as () => boolean;
  await act(newestListener);

  expect(onClose).toHaveBeenCalledTimes(1);
});
