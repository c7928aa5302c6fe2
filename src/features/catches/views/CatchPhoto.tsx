import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../../i18n/translate';
import { useServices } from '../../../services/services';
import { useColors } from '../../../theme/theme';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';

/** Fills its parent with a stored photo, or with a symbol when the file cannot be read. */
export function CatchPhoto({
  path,
  fit,
}: {
  path: string;
  fit: 'cover' | 'contain';
}): ReactElement {
  const { files } = useServices();
  const { surfaceVariant } = useColors();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (failedPath === path) {
    return (
      <Column
        accessible
        role="img"
        aria-label={t('catches.photo.missing')}
        align="center"
        justify="center"
        style={[StyleSheet.absoluteFill, { backgroundColor: surfaceVariant }]}
      >
        <Icon name="image-off-outline" color="onSurfaceVariant" size={28} />
      </Column>
    );
  }
  return (
    <Image
      accessibilityLabel={t('catches.photo.label')}
      source={{ uri: files.getUri(path) }}
      contentFit={fit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      recyclingKey={path}
      onError={() => setFailedPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}
