import { useIsFocused } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useSnackbarControls } from '@/context/snackbar-context';

import { Header, type HeaderProps } from './header';

export const TAB_BAR_HEIGHT = 58;
/** A taller footer, as with large text, stays behind the keyboard so that the focused input has room. */
const MAX_STICKY_FOOTER_FRACTION = 0.25;

/** What scrolling content must keep clear of. */
export const ScreenInsetsContext = createContext({ stickyFooterHeight: 0, bottomInset: 0 });

interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** Stays under the header while the content scrolls: a search field, filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the safe area: the primary action. */
  footer?: ReactNode;
}

function useSnackbarOffset(offset: number): void {
  const isFocused = useIsFocused();
  const { setOffset } = useSnackbarControls();
  useEffect(() => {
    if (isFocused) setOffset(offset);
  }, [isFocused, offset, setOffset]);
}

/** The frame of every screen. Its child is a ScrollContent, a GroupedList or a state view. */
export function Screen({ toolbar, footer, children, ...header }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const isFooterSticky = footerHeight <= windowHeight * MAX_STICKY_FOOTER_FRACTION;
  const isTab = !header.leading;
  useSnackbarOffset(isTab ? TAB_BAR_HEIGHT : footerHeight);

  // The footer or the tab bar covers the bottom inset where there is one.
  const bottomInset = footer || isTab ? 0 : insets.bottom;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea, { backgroundColor: colors.background }]}>
      <View style={[styles.column, styles.screen]}>
        <Header {...header} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <ScreenInsetsContext value={{ stickyFooterHeight: isFooterSticky ? footerHeight : 0, bottomInset }}>
          {children}
        </ScreenInsetsContext>
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          style={[
            styles.footer,
            { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <View
            testID="screen-footer"
            style={[styles.column, styles.footerContent]}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
