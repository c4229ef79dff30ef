import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { getInitials } from '@/lib/text';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const AVATAR_TONES: readonly Tone[] = ['accent', 'violet', 'blue', 'amber', 'green', 'red'];

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

/** A record's initials. The color follows its id, so it is the same on every screen. */
export function InitialsTile({ id, name }: { id: string; name: string }) {
  const { foreground, tint } = useTheme().tones[AVATAR_TONES[Number(id) % AVATAR_TONES.length] ?? 'accent'];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]} aria-hidden>
      <Text variant="strong" allowFontScaling={false} style={{ color: foreground }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
