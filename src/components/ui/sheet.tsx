import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { IconButton } from './icon-button';
import { Text } from './text';

const MAX_HEIGHT_FRACTION = 0.86;

interface SheetHeaderProps {
  title: string;
  onClose(): void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton label={t('common.close')} icon="close" variant="muted" onPress={onClose} />
    </View>
  );
}

/** A tall sheet keeps its height while a search shortens its list. */
export function useSheetStyle(isTall: boolean) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  return {
    ...styles.sheet,
    width: Math.min(width, MAX_CONTENT_WIDTH),
    maxHeight,
    height: isTall ? maxHeight : undefined,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.md,
    backgroundColor: colors.card,
  };
}

interface SheetProps extends PropsWithChildren, SheetHeaderProps {
  isTall?: boolean;
  footer?: ReactNode;
}

/**
 * A bottom sheet, shown while it is mounted. It covers dialogs and the snackbar, so close it before
 * showing one.
 */
export function Sheet({ title, onClose, isTall = false, footer, children }: SheetProps) {
  const { colors } = useTheme();
  const sheetStyle = useSheetStyle(isTall);
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop }]}>
        <View style={sheetStyle} onAccessibilityEscape={onClose}>
          <SheetHeader title={title} onClose={onClose} />
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
