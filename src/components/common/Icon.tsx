import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, size as sizes } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon only decorates. Its words are on whatever holds it. */
export function Icon({ name, size = sizes.icon, color = colors.soft }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
