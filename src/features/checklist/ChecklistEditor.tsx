import type { ReactElement } from 'react';

import {
  type Checklist,
  type ChecklistEntry,
  isChecklistItem,
  swapChecklistEntries,
} from './checklistRepository';
import { useChecklistWrite } from './useChecklist';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { useColors } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';

type OpenForm = (entry: ChecklistEntry) => void;

interface EntryRowProps {
  entry: ChecklistEntry;
  siblings: ChecklistEntry[];
  onOpenForm: OpenForm;
}

function EntryRow({ entry, siblings, onOpenForm }: EntryRowProps): ReactElement {
  const swapEntries = useChecklistWrite(swapChecklistEntries);
  const index = siblings.indexOf(entry);
  const { name } = entry;
  return (
    <ListRow
      title={name}
      subtitle={isChecklistItem(entry) ? undefined : t('common.category')}
      leading={<Icon name="pencil-outline" color="primary" size={20} />}
      onPress={() => onOpenForm(entry)}
      control={
        <Row>
          <IconButton
            icon="chevron-up"
            label={t('checklist.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => swapEntries(siblings, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('checklist.moveDown', { name })}
            isDisabled={index === siblings.length - 1}
            onPress={() => swapEntries(siblings, index)}
          />
        </Row>
      }
    />
  );
}

export function ChecklistEditor({
  categories,
  items,
  onOpenForm,
}: Checklist & { onOpenForm: OpenForm }): ReactElement {
  const { system } = useServices();
  const { surfaceVariant } = useColors();

  function createLastEntry(siblings: ChecklistEntry[]): ChecklistEntry {
    return { id: system.createUuid(), name: '', sortOrder: (siblings.at(-1)?.sortOrder ?? -1) + 1 };
  }

  return (
    <>
      {categories.map((category) => {
        const categoryItems = items.filter(({ categoryId }) => categoryId === category.id);
        return (
          <ListCard key={category.id}>
            <Column style={{ backgroundColor: surfaceVariant }}>
              <EntryRow entry={category} siblings={categories} onOpenForm={onOpenForm} />
            </Column>
            {categoryItems.map((item) => (
              <EntryRow
                key={item.id}
                entry={item}
                siblings={categoryItems}
                onOpenForm={onOpenForm}
              />
            ))}
            <Button
              variant="text"
              icon="plus"
              label={t('checklist.item.add')}
              onPress={() =>
                onOpenForm({
                  ...createLastEntry(categoryItems),
                  categoryId: category.id,
                  isDone: false,
                })
              }
            />
          </ListCard>
        );
      })}
      <Button
        variant="tonal"
        icon="plus"
        label={t('checklist.category.add')}
        onPress={() => onOpenForm(createLastEntry(categories))}
      />
    </>
  );
}
