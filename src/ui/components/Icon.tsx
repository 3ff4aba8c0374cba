import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {memo, type ReactElement} from 'react';

import {colours} from '../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = {name: IconName; size?: number; colour?: string};

/** Decoration only: the control that holds it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour = colours.text,
}: Props): ReactElement {
  return <MaterialIcons name={name} size={size} color={colour} aria-hidden />;
});
