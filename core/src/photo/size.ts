export interface Size {
  width: number;
  height: number;
}

/** The largest size with the aspect ratio of `content` that fits in `container`, in whole units. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: Math.round(content.width * scale), height: Math.round(content.height * scale) };
}
