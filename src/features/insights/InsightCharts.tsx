import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CatchInsights, HOURS_PER_BUCKET } from './insightsRepository';
import { formatHour } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { type ColorName, useColors } from '../../theme/theme';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Caption, Text } from '../../ui/Text';

const MAX_COLUMN_HEIGHT = 80;
const AXIS_HOURS = [0, 6, 12, 18, 24];

interface CountsCardProps {
  title: string;
  summary?: string;
  color: ColorName;
  rows: { label: string; catchCount: number }[];
}

export function CountsCard({ title, summary, color, rows }: CountsCardProps): ReactElement {
  const maxCount = Math.max(1, ...rows.map(({ catchCount }) => catchCount));
  return (
    <Card>
      <Column>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {summary !== undefined && <Caption>{summary}</Caption>}
      </Column>
      <Column gap="sm">
        {rows.map(({ label, catchCount }) => (
          <Row key={label} accessible role="group" aria-label={`${label}: ${catchCount}`} gap="sm">
            <Text variant="caption" style={styles.label}>
              {label}
            </Text>
            <Column fill>
              <ProgressBar fraction={catchCount / maxCount} color={color} />
            </Column>
            <Text variant="captionStrong" align="right" style={styles.count}>
              {catchCount}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function TimeOfDayCard({ byTimeOfDay }: Pick<CatchInsights, 'byTimeOfDay'>): ReactElement {
  const colors = useColors();
  const counts = Array.from(
    { length: 24 / HOURS_PER_BUCKET },
    (_, index) => byTimeOfDay.find(({ bucketIndex }) => bucketIndex === index)?.catchCount ?? 0,
  );
  const description = byTimeOfDay.map(({ bucketIndex, catchCount }) =>
    t('insights.bucketLabel', {
      count: catchCount,
      start: bucketIndex * HOURS_PER_BUCKET,
      end: (bucketIndex + 1) * HOURS_PER_BUCKET,
    }),
  );
  return (
    <Card>
      <Text role="heading" variant="section">
        {t('insights.byTime')}
      </Text>
      <Column accessible role="img" aria-label={description.join(', ')} gap="xs">
        <Row gap="xs" align="flex-end">
          {counts.map((catchCount, index) => (
            <Column key={index} fill>
              {catchCount > 0 && (
                <Caption variant="label" align="center" allowFontScaling={false}>
                  {catchCount}
                </Caption>
              )}
              <View
                style={[
                  styles.column,
                  {
                    height: (catchCount / Math.max(1, ...counts)) * MAX_COLUMN_HEIGHT,
                    backgroundColor: catchCount > 0 ? colors.primary : colors.surfaceVariant,
                  },
                ]}
              />
            </Column>
          ))}
        </Row>
        <Row justify="space-between">
          {AXIS_HOURS.map((hour) => (
            <Caption key={hour}>{formatHour(hour)}</Caption>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { width: '36%' },
  count: { minWidth: 28, fontVariant: ['tabular-nums'] },
  column: { minHeight: 4, borderRadius: 4 },
});
