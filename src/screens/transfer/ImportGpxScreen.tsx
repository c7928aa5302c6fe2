import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { ListCard } from '../../ui/Card';
import { type IconName, IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import type { FindingKind, GpxReport } from '../../workflows/import/gpxReport';
import { importGpx } from '../../workflows/import/importGpx';
import type { StackScreenProps } from '../routes';
import { CountsHero } from './CountsHero';
import { FilePreviewScreen } from './FilePreviewScreen';

const FINDING_ICONS: Record<FindingKind, IconName> = {
  duplicateSpots: 'content-duplicate',
  duplicateTrips: 'content-duplicate',
  loggedCatches: 'fish',
  plannedRoutes: 'map-marker-path',
  untimedTracks: 'clock-remove-outline',
  invalidCoordinates: 'map-marker-off-outline',
  thinnedPoints: 'vector-polyline',
  longNames: 'content-cut',
};

function isReportEmpty({ spotCount, tripCount }: GpxReport): boolean {
  return spotCount + tripCount === 0;
}

function renderReport(report: GpxReport): ReactElement {
  const { spotCount, tripCount, trackPointCount, findings } = report;
  return (
    <>
      <CountsHero
        title={t(isReportEmpty(report) ? 'gpxImport.nothingNew' : 'transfer.willBeAdded')}
        counts={[
          [t('logbook.sections.spots'), spotCount],
          [t('logbook.sections.trips'), tripCount],
          [t('gpxImport.trackPoints'), trackPointCount],
        ]}
      />
      {findings.length > 0 && (
        <>
          <SectionHeader title={t('gpxImport.leftOut')} />
          <ListCard>
            {findings.map(({ kind, count, exampleNames }) => (
              <ListRow
                key={kind}
                title={t(`gpxImport.findings.${kind}`, { count })}
                subtitle={t(`gpxImport.reasons.${kind}`)}
                leading={<IconTile name={FINDING_ICONS[kind]} tone="warning" />}
              >
                {exampleNames.length > 0 && (
                  <Text variant="captionStrong" numberOfLines={2}>
                    {exampleNames.join(', ') + (count > exampleNames.length ? ', …' : '')}
                  </Text>
                )}
              </ListRow>
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function ImportGpxScreen({
  route: {
    params: { uri },
  },
}: StackScreenProps<'ImportGpx'>): ReactElement {
  return (
    <FilePreviewScreen
      key={uri}
      screenName="ImportGpx"
      uri={uri}
      importFile={importGpx}
      renderReport={renderReport}
      isReportEmpty={isReportEmpty}
      getSection={({ tripCount }) => (tripCount > 0 ? 'trips' : 'spots')}
    />
  );
}
