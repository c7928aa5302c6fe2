import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { t } from '../../../i18n/translate';
import { SPECIES_LABELS } from '../../../lib/speciesModel';
import { useServices } from '../../../services/services';
import { ChipRow } from '../../../ui/ChoiceChip';
import { FormTextField } from '../../../ui/FormTextField';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Caption, Text } from '../../../ui/Text';
import { completeSpecies, getSpeciesName } from '../catchText';
import { useLoggedSpecies } from '../useCatches';
import type { CatchFields } from './catchDraft';

const RECENT_CHIP_COUNT = 5;

interface SpeciesFieldProps {
  form: UseFormReturn<CatchFields, unknown, unknown>;
  onShowKnownSpecies: () => void;
}

export function SpeciesField({
  form: { control, setValue },
  onShowKnownSpecies,
}: SpeciesFieldProps): ReactElement {
  const { classifier, files } = useServices();
  const { value: species, onChange } = useController({ control, name: 'species' }).field;
  const photoPath = useWatch({ control, name: 'photoPath' });
  const loggedSpecies = useLoggedSpecies();
  // A failure of the model is shown as "No suggestion", and Save never waits for this query.
  const { data: suggestions } = useQuery({
    queryKey: ['suggestions', photoPath],
    queryFn: () =>
      photoPath === null ? [] : classifier.suggest(files.getUri(photoPath)).catch(() => []),
  });
  useEffect(() => {
    if (suggestions?.length) setValue('suggestedSpecies', suggestions);
  }, [setValue, suggestions]);

  const recentNames = loggedSpecies.slice(0, RECENT_CHIP_COUNT);
  const suggestedNames = suggestions?.map(({ label }) => getSpeciesName(label)) ?? [];
  const isTyping = species.trim() !== '' && ![...recentNames, ...suggestedNames].includes(species);

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="species"
        label={t('catches.species')}
        placeholder={t('catches.speciesPlaceholder')}
        autoCorrect={false}
      />
      <ChipRow
        label={t(isTyping ? 'catches.matches' : 'catches.recent')}
        options={isTyping ? completeSpecies(species, loggedSpecies) : recentNames}
        value={species}
        onChange={onChange}
      />
      <ChipRow
        label={t('catches.fromPhoto')}
        options={suggestedNames}
        value={species}
        onChange={onChange}
      />
      {photoPath !== null && suggestedNames.length === 0 && (
        <Column>
          <Caption variant="captionStrong">{t('catches.fromPhoto')}</Caption>
          <Text>{t(suggestions ? 'catches.noSuggestion' : 'catches.suggesting')}</Text>
        </Column>
      )}
      <Row justify="space-between">
        <Caption>{t('catches.disclaimer')}</Caption>
        <IconButton
          icon="information-outline"
          color="primary"
          label={t('catches.knownSpecies.link', { count: SPECIES_LABELS.length })}
          onPress={onShowKnownSpecies}
        />
      </Row>
    </Column>
  );
}
