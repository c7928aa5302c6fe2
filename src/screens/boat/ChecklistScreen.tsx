import { type ReactElement, useState } from 'react';

import { ChecklistEditor } from '../../features/checklist/ChecklistEditor';
import { ChecklistView } from '../../features/checklist/ChecklistView';
import { useChecklist } from '../../features/checklist/useChecklist';
import { PendingReadState } from '../../features/errors/PendingReadState';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import type { StackScreenProps } from '../routes';

export function ChecklistScreen({ navigation }: StackScreenProps<'Checklist'>): ReactElement {
  const checklist = useChecklist();
  const [isEditing, setIsEditing] = useState(false);

  function renderContent(): ReactElement {
    if (!checklist) return <PendingReadState />;
    if (isEditing)
      return (
        <ChecklistEditor
          {...checklist}
          onOpenForm={(entry) => navigation.navigate('ChecklistEntryForm', { entry })}
        />
      );
    if (checklist.items.length > 0) return <ChecklistView {...checklist} />;
    return (
      <EmptyState
        icon="format-list-checks"
        title={t('checklist.emptyTitle')}
        message={t('checklist.emptyMessage')}
        action={{ label: t('checklist.addItems'), onPress: () => setIsEditing(true) }}
      />
    );
  }

  return (
    <StackScreen
      title={t('checklist.title')}
      actions={
        <Button
          variant="text"
          label={t(isEditing ? 'common.done' : 'common.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
    >
      <ScreenScroll>{renderContent()}</ScreenScroll>
    </StackScreen>
  );
}
