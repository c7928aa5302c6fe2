import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { type Action, Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column, useIsCompactLayout } from './Layout';
import { Text } from './Text';
import { t } from '../i18n/translate';
import { type Tone, useColors } from '../theme/theme';
import { spacing } from '../theme/tokens';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the drawing of a boat and its track. */
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

function TrackIllustration({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 152 152">
      <Circle cx={76} cy={76} r={76} fill={colors.primaryContainer} />
      <Path
        d="M25 112 C48 122 48 84 70 83 C92 83 98 78 103 58"
        fill="none"
        stroke={colors.track}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="2 10"
      />
      <Circle cx={113} cy={45} r={24} fill={colors.primary} opacity={0.18} />
      <Path
        d="M124 32 L115 62 L110 49 L97 46 Z"
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps): ReactElement {
  const size = useIsCompactLayout() ? 96 : 152;
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {icon ? (
        <IconTile name={icon} tone={tone} size={size * 0.6} />
      ) : (
        <TrackIllustration size={size} />
      )}
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function LoadingState(): ReactElement {
  return (
    <Column justify="center" style={styles.container}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={useColors().primary}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: spacing.xl } });
