import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves the field's label visible above the input.
const TOP_MARGIN = 64;

/** Returns a ScrollView ref; that view scrolls to its focused input when the keyboard opens. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      // The measurement succeeds only in the scroll view that contains the input.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.getInnerViewRef(),
        (left, top) => scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
