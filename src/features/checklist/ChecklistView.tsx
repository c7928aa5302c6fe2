import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  type Checklist,
  type ChecklistItem,
  resetChecklist,
  setItemDone,
} from './checklistRepository';
import { getProgress, useChecklistWrite } from './useChecklist';
import { createQuantity } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { spacing, touchSize } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { useConfirm } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { Figure } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function ItemRow({ item: { id, name, isDone } }: { item: ChecklistItem }): ReactElement {
  const setDone = useChecklistWrite(setItemDone, useServices().system.playSuccessHaptic);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      label={name}
      onPress={() => setDone(id, !isDone)}
      style={styles.item}
    >
      <Row gap="md">
        <Icon
          name={isDone ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isDone ? 'success' : 'onSurfaceVariant'}
          size={28}
        />
        <Text
          variant={isDone ? 'body' : 'bodyStrong'}
          color={isDone ? 'onSurfaceVariant' : 'onSurface'}
        >
          {name}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChecklistView({ categories, items }: Checklist): ReactElement {
  const confirm = useConfirm();
  const resetItems = useChecklistWrite(resetChecklist);
  const progress = getProgress(items);

  function confirmReset(): void {
    confirm({
      title: t('checklist.resetTitle'),
      message: t('checklist.resetMessage'),
      action: { label: t('checklist.reset'), onPress: resetItems },
    });
  }

  return (
    <>
      <Card>
        <Row justify="space-between" gap="sm" wrap>
          <Figure
            size="figureLarge"
            quantity={createQuantity(progress.text, t('checklist.doneUnit'))}
          />
          <Button
            variant="tonal"
            icon="restore"
            label={t('checklist.reset')}
            isDisabled={progress.doneCount === 0}
            onPress={confirmReset}
          />
        </Row>
        <ProgressBar fraction={progress.fraction} />
      </Card>
      {categories.map(({ id, name }) => {
        const categoryItems = items.filter(({ categoryId }) => categoryId === id);
        return (
          <Fragment key={id}>
            <SectionHeader title={name} detail={getProgress(categoryItems).text} />
            {categoryItems.length > 0 && (
              <ListCard>
                {categoryItems.map((item) => (
                  <ItemRow key={item.id} item={item} />
                ))}
              </ListCard>
            )}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: touchSize.underway,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
});
