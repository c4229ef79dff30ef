import { type PropsWithChildren, type Ref, use } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { ScreenInsetsContext } from './screen';

/** Keeps the focused input, and the error line under it, above the keyboard and the screen's footer. */
export function InputScrollView(props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  const { stickyFooterHeight } = use(ScreenInsetsContext);
  return <KeyboardAwareScrollView {...props} bottomOffset={stickyFooterHeight + SPACING.xxl + SPACING.lg} />;
}

/** The scrolling body of a Screen, with even spacing between its children. */
export function ScrollContent({ endSpace = 0, children }: PropsWithChildren<{ endSpace?: number }>) {
  const { bottomInset } = use(ScreenInsetsContext);
  return (
    <InputScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + bottomInset + endSpace }]}
    >
      {children}
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
