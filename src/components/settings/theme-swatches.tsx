import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createTheme, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { THEME_COLORS, type ThemeColor } from '@/lib/settings';

interface ThemeSwatchesProps {
  value: ThemeColor;
  onChange(themeColor: ThemeColor): void;
}

export function ThemeSwatches({ value, onChange }: ThemeSwatchesProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('settings.themeColor')} style={styles.swatches}>
      {THEME_COLORS.map((themeColor) => {
        const { accent, onAccent } = createTheme(scheme, themeColor).colors;
        const isSelected = themeColor === value;
        return (
          <Touchable
            key={themeColor}
            label={t(`settings.themeColors.${themeColor}`)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(themeColor)}
            style={[styles.ring, { borderColor: isSelected ? accent : 'transparent' }]}
          >
            <View style={[styles.disc, { backgroundColor: accent }]}>
              {isSelected && <Icon name="checkmark" color={onAccent} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {
    maxWidth: 400,
    paddingHorizontal: 10,
    paddingBottom: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
