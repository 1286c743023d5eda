// The worker threads' entry when the server runs from source: a thread does not inherit its
// parent's TypeScript loader. The production build emits renderClip.ts under this file's name.
import { tsImport } from 'tsx/esm/api';

export const { renderClip } = await tsImport('./renderClip.ts', import.meta.url);
