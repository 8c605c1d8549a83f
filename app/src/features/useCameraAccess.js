import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';
import { openAppSettings } from '@/services/systemSettings';

/** Asks for the camera on arrival, and looks again after a trip to the system settings. */
export function useCameraAccess() {
  const [permission, , refresh] = useCameraPermissions({ request: true, get: false });
  useEffect(() => onForeground(refresh), [refresh]);
  return {
    granted: Boolean(permission?.granted),
    denied: permission?.granted === false,
    openSettings: openAppSettings,
  };
}
