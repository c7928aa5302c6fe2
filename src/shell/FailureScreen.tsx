import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { t } from '../i18n/translate';
import { useColors } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { EmptyState } from '../ui/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="lifebuoy"
        tone="error"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: spacing.xxl } });
