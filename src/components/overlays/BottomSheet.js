import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  useWindowDimensions,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colors, radii, spacing } from '../../theme/theme.js';
import { AppText } from '../common/AppText.js';
import { TopTint } from '../common/Panel.js';
import { Footer, ScrollContent } from '../layout/ScrollContent.js';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;
const FILL_STYLE = { flex: 1 };
// On iOS, Paper's Surface stretches its inner layer for `height` but not for `flex`.
const FULL_HEIGHT_STYLE = { height: '100%' };
const EDGE_TO_EDGE_STYLE = { marginTop: 0, marginBottom: 0 };

const Sheet = styled(Animated.View)`
  flex-shrink: 1;
  overflow: hidden;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${colors.tabBar};
`;

const HandleArea = styled.View`
  align-items: center;
  padding: ${spacing.gap}px;
`;

const Handle = styled.View`
  width: 38px;
  height: 4px;
  border-radius: ${radii.round}px;
  background-color: ${colors.muted};
`;

async function slideIntoView(offset) {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
  Animated.timing(offset, { toValue: 0, duration, useNativeDriver: true }).start();
}

/** Open while mounted. It renders in a portal, outside the navigation and form contexts. */
export function BottomSheet({ title, footer, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(height));

  useEffect(() => {
    Keyboard.dismiss();
    slideIntoView(offset);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      slideIntoView(offset);
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={EDGE_TO_EDGE_STYLE}
        contentContainerStyle={FULL_HEIGHT_STYLE}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={FILL_STYLE}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onDismiss}
            style={[FILL_STYLE, { minHeight: insets.top + spacing.large }]}
          />
          <Sheet style={{ paddingBottom: insets.bottom, transform: [{ translateY: offset }] }}>
            <TopTint color={colors.accent} />
            <GestureDetector gesture={dragGesture}>
              <HandleArea>
                <Handle />
              </HandleArea>
            </GestureDetector>
            <ScrollContent>
              {title && (
                <AppText role="heading" variant="headline">
                  {title}
                </AppText>
              )}
              {children}
            </ScrollContent>
            <Footer>{footer}</Footer>
          </Sheet>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}
