import { renderHook } from '@testing-library/react-native';
import { TextInput, type LayoutChangeEvent } from 'react-native';
import { PAGE_PADDING } from '../../theme/metrics';
import { useFocusedInputReveal } from './useFocusedInputReveal';

const INPUT_HEIGHT = 100;
const VIEWPORT_HEIGHT = 400;

/** Shrinks a scroll view whose focused input is at `inputY`, and returns its `scrollTo`. */
async function openKeyboard(inputY: number): Promise<jest.Mock> {
  const input = {
    measureLayout: (_parent: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, inputY, 300, INPUT_HEIGHT),
  };
  Object.assign(TextInput, { State: { currentlyFocusedInput: () => input } });
  const { result } = await renderHook(() => useFocusedInputReveal(true));
  const scrollTo = jest.fn();
  Object.assign(result.current.ref, { current: { scrollTo, getInnerViewRef: () => ({}) } });
  const event = { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } };
  result.current.onLayout?.(event as LayoutChangeEvent);
  return scrollTo;
}

test('an input that the keyboard covers is scrolled to just above it', async () => {
  const scrollTo = await openKeyboard(600);
  expect(scrollTo).toHaveBeenCalledWith({ y: 600 + INPUT_HEIGHT + PAGE_PADDING - VIEWPORT_HEIGHT });
});

test('a visible input is not scrolled', async () => {
  expect(await openKeyboard(100)).not.toHaveBeenCalled();
});
