import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves the field's label visible above the input.
const TOP_MARGIN = 64;

function scrollToFocusedInput(scrollView) {
  if (!Keyboard.isVisible()) return;
  // The measurement succeeds only in the scroll view that contains the input.
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (left, top) => scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
  );
}

/** Returns ScrollView props that keep its focused input above the keyboard. */
export function useFocusedInputScroll() {
  const ref = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(ref.current),
    );
    return () => subscription.remove();
  }, []);

  // On Android the view shrinks only after `keyboardDidShow`.
  return { ref, onLayout: () => scrollToFocusedInput(ref.current) };
}
