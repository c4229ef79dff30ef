import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 20 }: IconProps) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
