import { useRef, type ComponentRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { PAGE_PADDING } from '../../theme/metrics';

type RevealProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
  readonly ref: RefObject<ComponentRef<typeof ScrollView> | null>;
};

/**
 * Props for a `ScrollView` that the keyboard shrinks. They scroll the focused input back into
 * view, which iOS does not do for a multiline input.
 */
export function useFocusedInputReveal(isKeyboardOpen: boolean): RevealProps {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput(viewportHeight: number): void {
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_x, y, _width, height) => {
      const minOffset = y + height + PAGE_PADDING - viewportHeight;
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    ref: scrollViewRef,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      if (isKeyboardOpen) revealFocusedInput(nativeEvent.layout.height);
    },
  };
}
