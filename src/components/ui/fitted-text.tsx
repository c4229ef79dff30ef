import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/theme';

import { Text, type TextProps } from './text';

/** The width of a bold digit as a fraction of the font size, rounded up across the system fonts. */
const DIGIT_WIDTH_RATIO = 0.62;

/** A figure that shrinks to the available width instead of being cut or wrapped. Its parent sets the width. */
export function FittedText({ variant = 'heading', children, ...props }: TextProps & { children: string }) {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const fittingSize = availableWidth / (children.length * DIGIT_WIDTH_RATIO * fontScale) || Infinity;
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize, fittingSize);
  return (
    <View style={styles.container} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <Text {...props} variant={variant} style={{ fontSize }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
