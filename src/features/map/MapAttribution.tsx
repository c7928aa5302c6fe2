import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/translate';
import type { TileProvider } from '../../services/map';
import { useServices } from '../../services/services';
import { useColors } from '../../theme/theme';
import { fontFamily, radius, spacing } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { Caption } from '../../ui/Text';
import { runWithBanner, useFailureStore } from '../errors/failureStore';

export function MapAttribution({ attributions }: Pick<TileProvider, 'attributions'>): ReactElement {
  const { system } = useServices();
  const failures = useFailureStore();
  return (
    <Row gap="sm" style={[styles.row, { backgroundColor: useColors().surface }]}>
      {attributions.map(({ label, url }) => (
        <Caption
          key={url}
          role="link"
          variant="label"
          style={styles.link}
          onPress={() =>
            void runWithBanner(failures, t('errors.openLink'), () => system.openUrl(url))
          }
        >
          {label}
        </Caption>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.9,
  },
  link: { fontFamily: fontFamily.regular, fontSize: 10, paddingVertical: 2 },
});
