import type { ChangeEvent, ReactElement } from 'react';
import { useStore } from 'zustand';
import { Checkbox, Select } from './controls';
import type { PhoneProps } from './phoneHandle';

const SOURCES = {
  'A lit house': 'scene',
  Webcam: 'webcam',
  'A file': 'image',
  'No camera': 'none',
} as const;

export function CameraSection({ phone: { cameraSource } }: PhoneProps): ReactElement {
  const { kind, isLandscape } = useStore(cameraSource);

  function chooseFile(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) cameraSource.setState({ imageUrl: URL.createObjectURL(file) });
  }

  return (
    <section>
      <h2>Camera</h2>
      <div className="row">
        <Select
          label="Sees"
          options={SOURCES}
          value={kind}
          onChange={value => cameraSource.setState({ kind: value })}
        />
        {kind === 'scene' && (
          <Checkbox
            label="Held sideways"
            isChecked={isLandscape}
            onChange={isChecked => cameraSource.setState({ isLandscape: isChecked })}
          />
        )}
        {kind === 'image' && (
          <input type="file" accept="image/*" aria-label="Image file" onChange={chooseFile} />
        )}
      </div>
    </section>
  );
}
