export function drawToCanvas(
  source: CanvasImageSource,
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser provided no 2D canvas context');
  // JPEG and jsQR both ignore alpha, so transparent pixels would read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** `quality` is from 0 to 1. */
export function encodeJpeg(canvas: HTMLCanvasElement, quality: number): Blob {
  // `toBlob` encodes only in idle time, which is scarce while anything animates.
  const binary = atob(canvas.toDataURL('image/jpeg', quality).split(',')[1]);
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  return new Blob([bytes], { type: 'image/jpeg' });
}

export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}
