import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

const MAX_COMPACT_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for figures in a column. */
  isTabular?: boolean;
  /** Limits the system's text size where text cannot wrap or scroll: headers, table columns and totals. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isCompact,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
