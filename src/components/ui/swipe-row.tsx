import { type PropsWithChildren, useLayoutEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type ColorName, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress(): void;
}

interface SwipeRowProps extends PropsWithChildren {
  recordId: string;
  /** Hidden from screen readers: give the row the same actions as `accessibilityActions`. */
  actions: readonly SwipeAction[];
}

export function SwipeRow({ recordId, actions, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled row would otherwise stay open and offer its actions on another record.
  useLayoutEffect(() => swipeableRef.current?.reset(), [recordId]);

  function runAction(action: SwipeAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  const renderActions = () => (
    <View style={styles.actions} aria-hidden>
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role="button"
          aria-label={action.label}
          onPress={() => runAction(action)}
          style={({ pressed }) => [
            styles.action,
            { backgroundColor: colors[action.color] },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={action.icon} color={colors.onAccent} />
          <Text variant="label" color="onAccent">
            {action.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: { opacity: 0.8 },
});
