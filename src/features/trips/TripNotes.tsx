import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { type Trip, updateTripText } from './tripRepository';
import { useDatabase } from '../../db/database';
import { TRIPS_KEY } from '../../db/queryKeys';
import { t } from '../../i18n/translate';
import { Input } from '../../ui/Input';
import { Column } from '../../ui/Layout';
import { SectionHeader } from '../../ui/SectionHeader';

const AUTOSAVE_DELAY_MS = 500;

/** A notes editor that saves when typing pauses, on blur and on unmount. */
export function TripNotes({ trip }: { trip: Trip }): ReactElement {
  const database = useDatabase();
  const [notes, setNotes] = useState(trip.notes);
  // The mutation reads the ref, so that Retry saves the latest text and not the text that failed.
  const latestNotes = useRef(notes);
  const { mutate, isSuccess } = useMutation({
    mutationFn: (tripId: string) =>
      database.write((session) => updateTripText(session, tripId, { notes: latestNotes.current })),
    meta: { failureTitle: t('trips.saveNotesFailed'), invalidates: [TRIPS_KEY] },
  });
  const scheduleSave = useDebouncedCallback(() => mutate(trip.id), AUTOSAVE_DELAY_MS);
  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  function changeNotes(text: string): void {
    setNotes(text);
    latestNotes.current = text;
    scheduleSave();
  }

  return (
    <Column gap="sm">
      <SectionHeader
        isProminent
        title={t('common.notes')}
        detail={isSuccess && notes === trip.notes ? t('common.saved') : undefined}
      />
      <Input
        multiline
        label={t('common.notes')}
        placeholder={t('trips.notesPlaceholder')}
        value={notes}
        onChangeText={changeNotes}
        onBlur={() => scheduleSave.flush()}
      />
    </Column>
  );
}
