import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProgress, useChecklist } from '../../features/checklist/useChecklist';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { countFailingChecks, useReadiness } from '../../workflows/readiness';
import { useStackNavigation } from '../routes';

export function ChecklistRow(): ReactElement {
  const navigation = useStackNavigation();
  const { doneCount, totalCount, fraction } = getProgress(useChecklist()?.items ?? []);
  return (
    <ListRow
      title={t('checklist.title')}
      subtitle={t('checklist.progress', { doneCount, totalCount })}
      leading={<IconTile name="format-list-checks" tone={fraction === 1 ? 'success' : 'primary'} />}
      onPress={() => navigation.navigate('Checklist')}
    >
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} />
      </View>
    </ListRow>
  );
}

export function ReadinessRow(): ReactElement {
  const navigation = useStackNavigation();
  const checks = useReadiness();
  const failingCount = checks && countFailingChecks(checks);
  return (
    <ListRow
      title={t('readiness.title')}
      subtitle={
        failingCount === undefined
          ? t('readiness.checking')
          : t('readiness.summary', { count: failingCount })
      }
      leading={
        failingCount === 0 ? (
          <IconTile name="check-bold" tone="success" />
        ) : (
          <IconTile name="cloud-off-outline" tone="warning" />
        )
      }
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: spacing.xs } });
