import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../../i18n/translate';
import type { CameraHandle } from '../../../services/photos';
import { useServices } from '../../../services/services';
import { useColors } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Column, Row } from '../../../ui/Layout';
import { useBackButton } from '../../../ui/useBackButton';
import { useDeviceQuery } from '../../device/useDeviceQuery';
import { useCreateSettingsAction } from '../../device/useSettingsAction';
import { ErrorBanner } from '../../errors/ErrorBanner';

interface CameraOverlayProps {
  onPhoto: (uri: string) => void;
  onClose: () => void;
}

export function CameraOverlay({ onPhoto, onClose }: CameraOverlayProps): ReactElement {
  const { photos, system } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const colors = useColors();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const isGranted = useDeviceQuery('camera', photos.hasCameraPermission);
  const settingsAction = useCreateSettingsAction()(system.openAppSettings);
  const { mutate: takePhoto, isPending } = useMutation({
    async mutationFn() {
      if (cameraRef.current) onPhoto(await cameraRef.current.takePhoto());
    },
    meta: { failureTitle: t('catches.photo.cameraFailed') },
  });
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Column
      gap="md"
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top + spacing.sm,
          paddingBottom: bottom + spacing.md,
        },
      ]}
    >
      <ErrorBanner />
      {isGranted === false && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t('catches.photo.deniedTitle')}
          message={t('catches.photo.deniedMessage')}
          action={settingsAction}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title={t('catches.photo.cameraFailed')}
          message={t('catches.photo.cameraFailedMessage')}
        />
      )}
      {isGranted !== false && status !== 'failed' && (
        <Column fill style={[styles.viewfinder, { backgroundColor: colors.heroStart }]}>
          {isGranted && (
            <photos.CameraView
              ref={cameraRef}
              onReady={() => setStatus('ready')}
              onError={() => setStatus('failed')}
            />
          )}
        </Column>
      )}
      <Row gap="sm" align="stretch">
        <Button fill isLarge variant="outlined" label={t('common.cancel')} onPress={onClose} />
        {isGranted && status === 'ready' && (
          <Button
            fill
            isLarge
            icon="camera"
            label={t('catches.photo.take')}
            isBusy={isPending}
            onPress={takePhoto}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: spacing.lg },
  viewfinder: { borderRadius: radius.hero, overflow: 'hidden' },
});
