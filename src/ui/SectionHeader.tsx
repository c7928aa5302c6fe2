import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Row } from './Layout';
import { Caption, Text } from './Text';
import { spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  isProminent?: boolean;
  detail?: string;
  action?: Action;
}

export function SectionHeader({
  title,
  isProminent,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" gap="sm" style={styles.header}>
      <Text
        role="heading"
        variant={isProminent ? 'section' : 'overline'}
        color={isProminent ? 'onSurface' : 'onSurfaceVariant'}
      >
        {title}
      </Text>
      {detail !== undefined && <Caption>{detail}</Caption>}
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.lg },
});
