import { useEffect, useState } from 'react';
import { selectIsForeground } from '../../../state/device/deviceSlice';
import { runSystemPrompt } from '../../../state/device/runSystemPrompt';
import { useAppDispatch, useAppSelector, useServices } from '../../../state/hooks';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks once, then notices a grant made in Settings when the app returns to the foreground. */
export function useCameraPermission(): CameraPermission {
  const dispatch = useAppDispatch();
  const { camera } = useServices().device;
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    dispatch(runSystemPrompt(device => device.camera.requestPermission())).then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [dispatch]);

  useEffect(() => {
    if (isForeground && camera.hasPermission()) setPermission('granted');
  }, [isForeground, camera]);

  return permission;
}
