import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { Column } from './Layout';
import { type ColorName, type Tone, tones, useColors } from '../theme/theme';
import { radius } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'onSurface', size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={useColors()[color]} size={size} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a rounded, tinted square. */
export function IconTile({ name, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = useColors()[tones[tone].container];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size > 64 ? radius.sheet : radius.input,
        backgroundColor,
      }}
    >
      <Icon name={name} color={tones[tone].foreground} size={size * 0.55} />
    </Column>
  );
}
