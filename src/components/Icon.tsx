import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly color: string;
  readonly size?: number;
}

/** Decorative: the surrounding control carries the accessible label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
