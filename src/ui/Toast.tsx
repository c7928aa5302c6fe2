import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useServices } from '../services/services';
import { useColors } from '../theme/theme';
import { FLOATING_SHADOW, radius, spacing, touchSize } from '../theme/tokens';

const VISIBLE_MS = 2500;
const VISIBLE_WITH_ACTIONS_MS = 7000;

type SuccessToastProps = ToastConfigParams<{ actions?: Action[] }>;

function SuccessToast({ text1, props, isVisible, hide }: SuccessToastProps): ReactElement | null {
  const colors = useColors();
  if (!isVisible) return null;
  return (
    <Row
      style={[
        styles.toast,
        { backgroundColor: colors.heroStart, borderColor: colors.onHeroVariant },
      ]}
    >
      <Icon name="check-circle" color="tideCurve" />
      <Text
        role="status"
        aria-live="polite"
        variant="bodyStrong"
        color="onHero"
        numberOfLines={2}
        style={styles.message}
      >
        {text1}
      </Text>
      {props.actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => {
            hide();
            onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="tideCurve">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const TOAST_CONFIG = { success: (props: SuccessToastProps) => <SuccessToast {...props} /> };

/** Toasts appear at the top, so that a second tap on a button cannot land on Undo. */
export function ToastHost(): ReactElement {
  return (
    <ToastMessage config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + touchSize.underway} />
  );
}

/** Returns a function that announces a success with a toast and a haptic tap. */
export function useToast(): (message: string, actions?: Action[]) => void {
  const { system } = useServices();
  return (message, actions) => {
    system.playSuccessHaptic();
    ToastMessage.show({
      text1: message,
      props: { actions },
      visibilityTime: actions ? VISIBLE_WITH_ACTIONS_MS : VISIBLE_MS,
    });
  };
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: touchSize.underway,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, padding: spacing.sm },
  action: { minHeight: touchSize.underway, paddingHorizontal: spacing.md },
});
