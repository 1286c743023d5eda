import { LIMITS } from '@glimmerlane/core/model/limits';
import { fitSize } from '@glimmerlane/core/photo/size';
import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useAppDispatch, useServices } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { saveExport } from '../../../state/photos/saveExport';
import { layout } from '../../kit/layout';
import { PhotoComposition } from './PhotoComposition';

export interface PhotoExporterProps {
  photo: LocalPhoto;
  /** `renderedPath` is null if the export failed. */
  onFinish(renderedPath: string | null): void;
}

const EXPORT_BOUNDS = { width: LIMITS.photoLongEdgePx, height: LIMITS.photoLongEdgePx };

/**
 * Exports `photo` once, on mounting. It lays the composition out at the export's size in physical
 * pixels, so mount it behind an opaque view.
 */
export const PhotoExporter = memo(function PhotoExporter({
  photo,
  onFinish,
}: PhotoExporterProps): ReactElement {
  const dispatch = useAppDispatch();
  const { imageProcessor } = useServices().device;
  const viewRef = useRef<View>(null);
  const hasStartedRef = useRef(false);
  const { width, height } = fitSize(photo, EXPORT_BOUNDS);

  async function exportComposition(view: View): Promise<string> {
    return dispatch(saveExport(photo, await imageProcessor.captureView(view)));
  }

  function handleImageLoad(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    // The load event precedes the frame that first draws the image.
    requestAnimationFrame(async () => {
      if (viewRef.current) onFinish(await exportComposition(viewRef.current).catch(() => null));
    });
  }

  return (
    <View aria-hidden testID="photo-exporter" style={[layout.inertOverlay, styles.clip]}>
      <PhotoComposition
        ref={viewRef}
        photo={photo}
        canvas={{ width: width / PixelRatio.get(), height: height / PixelRatio.get() }}
        onImageLoad={handleImageLoad}
        onImageError={() => onFinish(null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
