import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING, PRESSED_SCALE } from '@/constants/motion';
import { useTheme } from '@/context/appearance-context';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of buttons, chips and cards: it springs when pressed. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}

/** The base of list rows: it tints when pressed, which costs far less to mount than an animation. */
export function TouchableRow({ label, role = 'button', style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.inset }]}
    />
  );
}
