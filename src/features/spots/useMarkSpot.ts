import { useMutation } from '@tanstack/react-query';

import type { SpotCategory } from './spotCategories';
import { type SpotDraft, useCreateSpotDraft, toSpotDraft } from './spotDraft';
import { saveSpot, type Spot } from './spotRepository';
import { useDeleteSpot } from './useSpots';
import { useDatabase } from '../../db/database';
import { SPOTS_KEY } from '../../db/queryKeys';
import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import { useConfirm } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/Toast';
import { useSingleTap } from '../../ui/useSingleTap';
import { useGetCurrentPosition } from '../location/useLocation';

/** Returns a function that saves a spot in one tap, by default at the current position. */
export function useMarkSpot(
  openForm: (draft: SpotDraft) => void,
): (category?: SpotCategory, position?: Position | null) => void {
  const database = useDatabase();
  const getCurrentPosition = useGetCurrentPosition('boat');
  const createSpotDraft = useCreateSpotDraft();
  const deleteSpot = useDeleteSpot();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (spot: Spot) => database.write((session) => saveSpot(session, spot)),
    meta: { failureTitle: t('spots.saveFailed'), invalidates: [SPOTS_KEY] },
    onSuccess: (_result, spot) =>
      showToast(t(spot.isDemo ? 'spots.markedDemo' : 'spots.marked'), [
        { label: t('common.edit'), onPress: () => openForm(toSpotDraft(spot)) },
        { label: t('common.undo'), onPress: () => deleteSpot(spot.id) },
      ]),
  });

  return useSingleTap((category?: SpotCategory, position?: Position | null) => {
    const draft = createSpotDraft(position ?? getCurrentPosition(), category);
    if (draft.position) {
      mutate({ ...draft, ...draft.position });
      return;
    }
    confirm({
      title: t('spots.noFix.title'),
      message: t('spots.noFix.message'),
      action: { label: t('spots.noFix.action'), onPress: () => openForm(draft) },
    });
  });
}
