import { useTheme } from '@/context/appearance-context';

import { HeroCard } from './hero-card';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

interface HeroMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A HeroCard that says what a screen is for. */
export function HeroMessage({ icon, title, message }: HeroMessageProps) {
  const { colors } = useTheme();
  return (
    <HeroCard>
      <Icon name={icon} color={colors.onHero} size={28} />
      <Column gap="xs">
        <Text variant="title" color="onHero" role="heading" isCompact>
          {title}
        </Text>
        <Text color="onHero">{message}</Text>
      </Column>
    </HeroCard>
  );
}
