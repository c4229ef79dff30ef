import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/motion';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import type { DialogRequest } from '@/context/dialog-context';
import { useAnnouncement } from '@/hooks/use-accessibility';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { joinParts } from '@/lib/text';

import { Button } from './button';
import { Column } from './stack';
import { Text } from './text';

interface DialogProps {
  request: DialogRequest<unknown>;
  /** Null means dismissed. */
  onResult(value: unknown): void;
}

/** An overlay rather than a native modal, because iOS drops a modal that opens while another is closing. */
export function Dialog({ request, onResult }: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, message, actions } = request;
  const dismissLabel = request.dismissLabel ?? t(actions.length === 0 ? 'common.ok' : 'common.cancel');
  const dismissDialog = () => onResult(null);
  useAnnouncement(joinParts([title, message], '. '));
  useAndroidBackButton(dismissDialog);

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Pressable
        aria-hidden
        onPress={dismissDialog}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View
        role="dialog"
        onAccessibilityEscape={dismissDialog}
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          <Column gap="sm" style={styles.actions}>
            {actions.map(({ label, value, variant = 'secondary' }) => (
              <Button key={label} label={label} variant={variant} onPress={() => onResult(value)} />
            ))}
            <Button label={dismissLabel} variant="plain" onPress={dismissDialog} />
          </Column>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.raised,
  },
  content: { padding: 20, gap: SPACING.sm },
  actions: { marginTop: SPACING.md },
});
