import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../../i18n/formatTime';
import { joinDetails, t } from '../../../i18n/translate';
import { radius } from '../../../theme/tokens';
import { IconTile } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Caption, Text } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import type { Catch } from '../catchRecord';
import { describeCatchTide, describeSize, getCatchTitle } from '../catchText';
import { getThumbnailPath } from '../photoFiles';
import { CatchPhoto } from './CatchPhoto';

const THUMBNAIL_SIZE = 64;

export function CatchRow({
  record,
  onPress,
}: {
  record: Catch;
  onPress: () => void;
}): ReactElement {
  const lengthUnit = useSetting('lengthUnit');
  const tide = describeCatchTide(record, lengthUnit);
  const sizeAndOutcome = joinDetails(
    describeSize(record, lengthUnit),
    t(record.isReleased ? 'catches.released' : 'catches.kept'),
  );
  const thumbnail =
    record.photoPath === null ? (
      <IconTile name="fish" tone="accent" size={THUMBNAIL_SIZE} />
    ) : (
      <View style={styles.thumbnail}>
        <CatchPhoto path={getThumbnailPath(record.photoPath)} fit="cover" />
      </View>
    );
  return (
    <ListRow
      title={getCatchTitle(record)}
      subtitle={formatDateTime(record.caughtAtMs)}
      spokenDetails={joinDetails(sizeAndOutcome, tide)}
      leading={thumbnail}
      onPress={onPress}
    >
      <Text variant="captionStrong">{sizeAndOutcome}</Text>
      {tide !== '' && <Caption>{tide}</Caption>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
});
