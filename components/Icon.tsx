import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { type ReactElement } from 'react';
import { colors } from '@/theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
