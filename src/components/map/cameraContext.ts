import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { CameraController, CameraState } from '@/lib/map/cameraController';

export const CameraContext = createContext<CameraController | null>(null);

export function useCameraController(): CameraController {
  const controller = use(CameraContext);
  if (!controller) throw new Error('useCameraController requires a TopoMap ancestor');
  return controller;
}

export function useCameraState<Selection>(select: (state: CameraState) => Selection): Selection {
  return useStore(useCameraController().store, select);
}
