import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampIndex } from './plotArea.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A drag that starts vertically fails, so that the screen scrolls instead.
const ACTIVATION_OFFSET_X = [-6, 6];
const FAILURE_OFFSET_Y = [-12, 12];

/**
 * Selects one of `itemCount` chart items by tap, drag or a screen reader's swipe.
 * `getIndexAt({ x, y })` maps a touch to an index; `valueText` describes the selected item.
 */
export function ChartSelector({
  label,
  valueText,
  itemCount,
  selectedIndex,
  getIndexAt,
  onSelect,
  children,
}) {
  function selectIndex(index) {
    const clampedIndex = clampIndex(index, itemCount);
    if (clampedIndex === selectedIndex) return;
    selectionAsync();
    onSelect(clampedIndex);
  }

  function selectAtTouch(touch) {
    selectIndex(getIndexAt(touch));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId(label)
    .activeOffsetX(ACTIVATION_OFFSET_X)
    .failOffsetY(FAILURE_OFFSET_Y)
    .onStart(selectAtTouch)
    .onUpdate(selectAtTouch);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FAILURE_OFFSET_Y[1])
    .onEnd(selectAtTouch);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
