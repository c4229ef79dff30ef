import { use } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { SnackbarHeightContext } from '@/context/snackbar-context';

import { Button, type ButtonProps } from './button';

const FLOATING_BUTTON_HEIGHT = 54;

/** The space that scrolling content leaves at its end, so that the button never hides the last row. */
export const FLOATING_BUTTON_CLEARANCE = FLOATING_BUTTON_HEIGHT + SPACING.lg;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const bottom = use(SnackbarHeightContext) + SPACING.lg;
  return <Button {...props} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.raised,
  },
});
