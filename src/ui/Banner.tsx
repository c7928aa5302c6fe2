import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row, useIsCompactLayout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { t } from '../i18n/translate';
import { type Tone, tones, useColors } from '../theme/theme';
import { radius, spacing, touchSize } from '../theme/tokens';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
  style?: ViewStyle;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { foreground, container } = tones[tone];
  const isActionBelow = useIsCompactLayout() && message !== undefined && !onDismiss;
  const actionButton = action && (
    <Touchable
      {...action}
      style={[!onDismiss && styles.lastAction, isActionBelow && styles.actionBelow]}
    >
      <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Column style={[styles.banner, { backgroundColor: useColors()[container] }, style]}>
      <Row>
        <Icon name={icon} color={foreground} />
        <Column
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          fill
          style={styles.text}
        >
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground} numberOfLines={5}>
              {message}
            </Text>
          )}
        </Column>
        {!isActionBelow && actionButton}
        {onDismiss && (
          <Touchable label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss}>
            <Icon name="close" color={foreground} size={20} />
          </Touchable>
        )}
      </Row>
      {isActionBelow && actionButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: touchSize.standard,
    paddingLeft: spacing.inset,
    borderRadius: radius.button,
  },
  text: { padding: 10 },
  lastAction: { marginRight: spacing.lg },
  actionBelow: { alignSelf: 'flex-end', marginTop: -spacing.lg },
  dismiss: { alignItems: 'center' },
});
