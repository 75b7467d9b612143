import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../theme';

/**
 * Props for a ScrollView that shrinks above the keyboard. They bring the focused input back into
 * view, which iOS does not do for a multiline one.
 */
export default function useFocusedInputScrolling() {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(left, top, width, height) {
      const minOffset = top + height + spacing.section - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) {
        scrollRef.current.scrollTo({ y: Math.min(minOffset, top) });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollRef.current?.getInnerViewRef();
      if (contentView) {
        // The callback does not run for an input outside `contentView`.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, scrollToInput);
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
