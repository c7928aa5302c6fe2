import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { formatPosition } from '../../../lib/coordinates';
import { spacing } from '../../../theme/tokens';
import { ListCard } from '../../../ui/Card';
import { DateField } from '../../../ui/DateField';
import { SegmentedField } from '../../../ui/Field';
import { FormNumberField } from '../../../ui/FormNumberField';
import { FormTextField } from '../../../ui/FormTextField';
import { Icon, type IconName } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { ListRow } from '../../../ui/ListRow';
import { toPositionText } from '../../forms/fieldSchemas';
import { getPositionInputProps } from '../../location/positionInput';
import { useSetting } from '../../settings/settingsStore';
import { type Catch, getCatchPosition } from '../catchRecord';
import { describeCatchTide } from '../catchText';
import { useTideSource } from '../useTideSource';
import type { CatchFields } from './catchDraft';
import { SpotLinkRow, TripLinkRow } from './LinkRows';

const TREND_OPTIONS = ['rising', 'slack', 'falling', 'none'] as const;

export interface ContextEditor {
  setTime: (caughtAtMs: number) => void;
  setPositionText: (text: string) => void;
  setTide: (trend: Catch['tideTrend'], heightText: string) => void;
  setTrip: (tripId: string | null) => void;
  setSpot: (waypointId: string | null) => void;
}

interface ExpandableRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  hasError: boolean;
}

function ExpandableRow({
  icon,
  title,
  subtitle,
  hasError,
  children,
}: ExpandableRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<Icon name={icon} color="primary" />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Column gap="md" style={styles.editor}>
          {children}
        </Column>
      )}
    </>
  );
}

interface ContextRowsProps {
  form: UseFormReturn<CatchFields, unknown, unknown>;
  editor: ContextEditor;
}

/** The time, position, tide, trip and spot of a catch. Each row opens its own editor. */
export function ContextRows({ form: { control }, editor }: ContextRowsProps): ReactElement {
  const fields = useWatch({ control }) as CatchFields;
  const { errors } = useFormState({ control });
  const lengthUnit = useSetting('lengthUnit');
  const tideSource = useTideSource(fields);

  return (
    <ListCard>
      <ExpandableRow
        icon="clock-outline"
        title={formatDateTime(fields.caughtAtMs)}
        subtitle={t('catches.time')}
        hasError={'caughtAtMs' in errors}
      >
        <DateField
          mode="date"
          label={t('common.date')}
          valueMs={fields.caughtAtMs}
          onChange={editor.setTime}
        />
        <DateField
          mode="time"
          label={t('catches.time')}
          valueMs={fields.caughtAtMs}
          error={errors.caughtAtMs?.message}
          onChange={editor.setTime}
        />
      </ExpandableRow>
      <ExpandableRow
        icon="crosshairs-gps"
        title={toPositionText(getCatchPosition(fields)) || t('catches.noPosition')}
        subtitle={t('forms.position')}
        hasError={'positionText' in errors}
      >
        <FormTextField
          control={control}
          name="positionText"
          onChangeText={editor.setPositionText}
          {...getPositionInputProps((position) => editor.setPositionText(formatPosition(position)))}
        />
      </ExpandableRow>
      <ExpandableRow
        icon="waves"
        title={describeCatchTide(fields, lengthUnit) || t('catches.noTide')}
        subtitle={tideSource}
        hasError={'tideHeightText' in errors}
      >
        <SegmentedField
          label={t('catches.tide')}
          options={TREND_OPTIONS}
          getOptionLabel={(option) =>
            t(option === 'none' ? 'common.none' : `tides.trends.${option}`)
          }
          value={fields.tideTrend ?? 'none'}
          onChange={(option) =>
            option === 'none'
              ? editor.setTide(null, '')
              : editor.setTide(option, fields.tideHeightText)
          }
        />
        <FormNumberField
          control={control}
          name="tideHeightText"
          label={t('catches.tideHeight')}
          unit={t(`units.symbols.${lengthUnit}`)}
          onChangeText={(text) => editor.setTide(fields.tideTrend, text)}
        />
      </ExpandableRow>
      <TripLinkRow record={fields} onChange={editor.setTrip} />
      <SpotLinkRow record={fields} onChange={editor.setSpot} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: spacing.inset, paddingBottom: spacing.inset },
});
