import type { Size } from '@glimmerlane/core/photo/size';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { layout } from '../../kit/layout';

interface MeasuredAreaProps {
  children(size: Size): ReactElement;
}

/** Fills the free space, and renders `children` at its centre once its size is known. */
export function MeasuredArea({ children }: MeasuredAreaProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="measured-area" onLayout={handleLayout} style={layout.fill}>
      <View style={[layout.overlay, layout.centered]}>{size && children(size)}</View>
    </View>
  );
}
