import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Header, type HeaderProps } from './header';

/** What scrolling content must keep clear of. */
export const ScreenInsetsContext = createContext({ footerHeight: 0, bottomInset: 0 });

interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** Stays under the header while the content scrolls: a search field, filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the safe area: the primary action. */
  footer?: ReactNode;
}

/** The frame of every screen. Its child is a ScrollContent, a GroupedList or a state view. */
export function Screen({ toolbar, footer, children, ...header }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The footer or the tab bar covers the bottom inset where there is one.
  const bottomInset = footer || !header.leading ? 0 : insets.bottom;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea, { backgroundColor: colors.background }]}>
      <View style={[styles.column, styles.screen]}>
        <Header {...header} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <ScreenInsetsContext value={{ footerHeight: footer ? footerHeight : 0, bottomInset }}>
          {children}
        </ScreenInsetsContext>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.footer,
            { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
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
