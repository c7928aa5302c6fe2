import type { ComponentType, Ref } from 'react';

import type { Suggestion } from '../lib/speciesModel';

export interface CameraHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface PhotoService {
  CameraView: ComponentType<CameraViewProps>;
  requestCameraPermission: () => Promise<boolean>;
  hasCameraPermission: () => Promise<boolean>;
  /** Opens the system's photo picker, which needs no permission. Null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  /** Returns the photo of a pick during which Android destroyed the app. */
  takePendingPick: () => Promise<string | null>;
  /** Writes an upright JPEG without metadata to a temporary file, and returns its URI. */
  resizePhoto: (uri: string, maxSidePx: number) => Promise<string>;
}

export interface SpeciesClassifier {
  suggest: (photoUri: string) => Promise<Suggestion[]>;
}
