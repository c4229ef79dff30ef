import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/context/appearance-context';

/** Matches `imageWidth` of the native splash screen, which this one replaces without a visible change. */
const MARK_SIZE = 112;

export function Splash() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.splash, { backgroundColor: colors.background }]}
    >
      <Image
        source={require('../../../assets/images/splash-mark.png')}
        alt={t('common.appName')}
        style={styles.mark}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  splash: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
});
