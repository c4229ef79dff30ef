import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_DURATION_MS } from '@/constants/motion';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import {
  SnackbarContext,
  SnackbarControlsContext,
  SnackbarHeightContext,
  type SnackbarRequest,
} from '@/context/snackbar-context';

import { Text } from './text';
import { TextButton } from './text-button';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;
const BOTTOM_MARGIN = SPACING.md;

export function SnackbarProvider({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const [offset, setOffset] = useState(0);
  const bottom = useSafeAreaInsets().bottom + offset + BOTTOM_MARGIN;
  const [request, setRequest] = useState<SnackbarRequest | null>(null);
  const [height, setHeight] = useState(CONTROL_HEIGHT);
  const [controls] = useState(() => ({
    setOffset,
    dismissAction: () => setRequest((current) => (current?.action ? null : current)),
  }));

  useEffect(() => {
    if (request === null) return;
    AccessibilityInfo.announceForAccessibility(request.message);
    const timer = setTimeout(
      () => setRequest(null),
      request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [request]);

  function runAction(): void {
    setRequest(null);
    request?.action?.onPress();
  }

  return (
    <SnackbarContext value={setRequest}>
      <SnackbarControlsContext value={controls}>
        <SnackbarHeightContext value={request ? height + BOTTOM_MARGIN : 0}>{children}</SnackbarHeightContext>
      </SnackbarControlsContext>
      {request && (
        <View testID="snackbar" style={[styles.frame, { bottom }]}>
          <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
            style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
          >
            <Text color="inverseText" style={styles.message}>
              {request.message}
            </Text>
            {request.action && (
              <TextButton label={request.action.label} color="inverseAccent" onPress={runAction} />
            )}
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - SPACING.xxl,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
