import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

interface SettingsRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading' | 'trailing'> {
  icon: IconName;
  tone?: Tone;
  isBusy?: boolean;
}

export function SettingsRow({ icon, tone, isBusy, ...props }: SettingsRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isBusy && <ActivityIndicator color={colors.accent} aria-hidden />}
    />
  );
}
