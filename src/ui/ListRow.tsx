import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row, useIsCompactLayout } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { spacing, touchSize } from '../theme/tokens';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** What `trailing` and `children` say, for screen readers. */
  spokenDetails?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Like `trailing`, but too wide for a compact layout, where it goes below the text. */
  wideTrailing?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  control?: ReactNode;
  /** Makes a pressable row one option of a single choice. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  spokenDetails,
  leading,
  trailing,
  wideTrailing,
  control,
  isSelected,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const isCompact = useIsCompactLayout();
  const hasChevron =
    onPress !== undefined && !trailing && !wideTrailing && !control && !isOption && !isCompact;
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        {children}
        {isCompact && wideTrailing && <Row style={styles.belowText}>{wideTrailing}</Row>}
      </Column>
      {!isCompact && wideTrailing}
      {trailing}
      {isOption && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
          size={24}
        />
      )}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          role={isOption ? 'radio' : 'button'}
          aria-checked={isSelected}
          aria-valuetext={spokenDetails}
          label={subtitle === undefined ? title : `${title}, ${subtitle}`}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchSize.underway,
    paddingHorizontal: spacing.inset,
    paddingVertical: 10,
  },
  belowText: { marginTop: spacing.xs },
  control: { paddingRight: spacing.sm, paddingVertical: spacing.sm },
});
