import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './button';

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
