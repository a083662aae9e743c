import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 24 }) }));

const KEYBOARD_FRAME = { screenX: 0, screenY: 500, width: 390, height: 300 };
const EXPECTED_HEIGHT = Platform.OS === 'android' ? 324 : 300;

async function emitKeyboardEvent(eventName: string): Promise<void> {
  await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_FRAME }));
}

afterEach(() => jest.restoreAllMocks());

test("the height of an opening keyboard includes Android's navigation bar", async () => {
  const { result } = await renderHook(useKeyboardHeight);
  await emitKeyboardEvent('keyboardDidShow');
  expect(result.current).toBe(EXPECTED_HEIGHT);
});

test('the height is 0 after the keyboard closes', async () => {
  const { result } = await renderHook(useKeyboardHeight);
  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');
  expect(result.current).toBe(0);
});

test('a keyboard that was open before the mount counts', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_FRAME);
  const { result } = await renderHook(useKeyboardHeight);
  expect(result.current).toBe(EXPECTED_HEIGHT);
});
