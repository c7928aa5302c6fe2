import {
  type ContextPart,
  type Catch,
  toTimeColumns,
  toPositionColumns,
} from '../../features/catches/catchRecord';
import {
  type CatchFields,
  type CatchDraft,
  toContextTexts,
  getNumberFields,
} from '../../features/catches/form/catchDraft';
import type { ContextEditor } from '../../features/catches/form/ContextRows';
import { runWithBanner } from '../../features/errors/failureStore';
import { createNumberSchema } from '../../features/forms/measurementFields';
import type { SaveForm } from '../../features/forms/useSaveForm';
import { useSetting } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { parsePosition } from '../../lib/coordinates';
import { useRuntime } from '../runtime';
import { deriveSpotAndTide, deriveContextFromTime, deriveContextFromTrip } from './catchContext';

/** Applies edits of the catch's context, and then derives the parts that the user has not edited. */
export function useContextEditor(
  { form }: SaveForm<CatchFields>,
  { isNew }: CatchDraft,
): ContextEditor {
  const runtime = useRuntime();
  const lengthUnit = useSetting('lengthUnit');

  function setFields(changes: Partial<CatchFields>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof CatchFields, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  function editPart(part: ContextPart, changes: Partial<CatchFields>): void {
    setFields({ ...changes, editedParts: [...new Set([...form.getValues('editedParts'), part])] });
  }

  function applyDerivation(deriveChanges: typeof deriveSpotAndTide): void {
    void runWithBanner(runtime.failures, t('catches.contextFailed'), async () => {
      const changes: Partial<Catch> = await deriveChanges(runtime, form.getValues());
      const { positionText, tideHeightText } = toContextTexts(
        { ...form.getValues(), ...changes },
        lengthUnit,
      );
      setFields({
        ...changes,
        ...('lat' in changes && { positionText }),
        ...('tideHeightM' in changes && { tideHeightText }),
      });
    });
  }

  return {
    setTime(caughtAtMs) {
      setFields(toTimeColumns(caughtAtMs));
      applyDerivation(deriveContextFromTime);
    },
    setTrip(tripId) {
      editPart('trip', { tripId });
      if (isNew) applyDerivation(deriveContextFromTrip);
    },
    setSpot(waypointId) {
      editPart('spot', { waypointId });
    },
    setPositionText(positionText) {
      const result = parsePosition(positionText);
      editPart('position', {
        positionText,
        ...toPositionColumns('position' in result ? result.position : null),
      });
      applyDerivation(deriveSpotAndTide);
    },
    setTide(tideTrend, tideHeightText) {
      const { data } = createNumberSchema(
        getNumberFields(lengthUnit).tideHeight,
        form.getValues('tideHeightM'),
      ).safeParse(tideHeightText);
      editPart('tide', {
        tideTrend,
        tideHeightText,
        tideHeightM: data ?? null,
        tideStationId: null,
        isTideEstimated: false,
      });
    },
  };
}
