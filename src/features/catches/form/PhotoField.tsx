import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../../../i18n/translate';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { HeroCard } from '../../../ui/HeroCard';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Caption, Text } from '../../../ui/Text';
import { CatchPhoto } from '../views/CatchPhoto';

interface PhotoFieldProps {
  photoPath: string | null;
  isBusy: boolean;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
  onRemove: () => void;
}

export function PhotoField({
  photoPath,
  isBusy,
  onOpenCamera,
  onOpenLibrary,
  onRemove,
}: PhotoFieldProps): ReactElement {
  const { onHero } = useColors();
  return (
    <HeroCard isEdgeToEdge style={[styles.card, photoPath !== null && styles.cardWithPhoto]}>
      {photoPath !== null && <CatchPhoto path={photoPath} fit="contain" />}
      <Row gap="sm" justify="flex-end" style={styles.controls}>
        {photoPath === null && (
          <Column fill>
            <Text variant="bodyStrong" color="onHero">
              {t('catches.photo.add')}
            </Text>
            <Caption color="onHeroVariant">{t('catches.photo.hint')}</Caption>
          </Column>
        )}
        {isBusy && <ActivityIndicator aria-label={t('common.loading')} color={onHero} />}
        {photoPath !== null && (
          <IconButton
            variant="floating"
            icon="trash-can-outline"
            label={t('catches.photo.remove')}
            isDisabled={isBusy}
            onPress={onRemove}
          />
        )}
        <IconButton
          variant="floating"
          icon="camera"
          label={t('catches.photo.camera')}
          isDisabled={isBusy}
          onPress={onOpenCamera}
        />
        <IconButton
          variant="floating"
          icon="image-multiple"
          label={t('catches.photo.library')}
          isDisabled={isBusy}
          onPress={onOpenLibrary}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end' },
  cardWithPhoto: { height: 200 },
  controls: { padding: spacing.md, paddingLeft: spacing.lg },
});
