import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useServices } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { sharePhoto } from '../../../state/photos/sharePhoto';
import { showToast } from '../../kit/showToast';
import { PhotoExporter } from './PhotoExporter';
import type { PhotoExporterProps } from './PhotoExporter';

interface PhotoExport {
  /** Render this behind the screen. It is null unless an export is in progress. */
  exporter: ReactElement | null;
  /** Resolves with the export's path, or with null after telling the user of a failure. */
  exportPhoto(photo: LocalPhoto): Promise<string | null>;
  saveToPhone(photo: LocalPhoto): Promise<void>;
}

export function usePhotoExport(): PhotoExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices().device;
  const [request, setRequest] = useState<PhotoExporterProps | null>(null);

  async function exportPhoto(photo: LocalPhoto): Promise<string | null> {
    if (photo.renderedPath !== null && (await files.exists(photo.renderedPath)))
      return photo.renderedPath;
    const renderedPath = await new Promise<string | null>(onFinish =>
      setRequest({ photo, onFinish }),
    );
    setRequest(null);
    if (renderedPath === null) showToast(t('photo.editor.exportFailed'), 'error');
    return renderedPath;
  }

  async function saveToPhone(photo: LocalPhoto): Promise<void> {
    const renderedPath = await exportPhoto(photo);
    if (renderedPath === null) return;
    await dispatch(sharePhoto(renderedPath, photo.createdAtMs)).catch(() =>
      showToast(t('photo.shareFailed'), 'error'),
    );
  }

  return { exporter: request && <PhotoExporter {...request} />, exportPhoto, saveToPhone };
}
