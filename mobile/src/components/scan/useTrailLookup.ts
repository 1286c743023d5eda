import { parseTrailCode } from '@glimmerlane/core/rules/trailCode';
import { useRef, useState } from 'react';
import { toApiFailure } from '../../api/ApiError';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../state/hooks';
import { selectInstalledPacks } from '../../state/packs/packsSlice';
import { useLazyGetTrailQuery } from '../../state/queries/trailQueries';

export type LookupState =
  | { status: 'idle' | 'searching' | 'notFound' }
  | { status: 'failed'; error: unknown; retry(): void };

interface TrailLookup {
  lookup: LookupState;
  openTrail(trailId: string): void;
  /** Takes the text of a QR code, from every frame that shows one. */
  handleScannedCode(text: string): void;
}

/** Replaces the screen with Trail Detail, once. A downloaded trail needs no network. */
export function useTrailLookup(): TrailLookup {
  const navigation = useStackNavigation();
  const packs = useAppSelector(selectInstalledPacks);
  const [getTrail] = useLazyGetTrailQuery();
  const [lookup, setLookup] = useState<LookupState>({ status: 'idle' });
  // Refs, because several frames can arrive before the next render.
  const isBusyRef = useRef(false);
  const scannedTextsRef = useRef(new Set<string>());

  async function openTrail(trailId: string): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setLookup({ status: 'searching' });
    try {
      if (!packs.some(pack => pack.id === trailId)) await getTrail(trailId).unwrap();
      if (navigation.isFocused()) navigation.replace('TrailDetail', { trailId });
    } catch (error) {
      isBusyRef.current = false;
      const isNotFound = toApiFailure(error).code === 'not_found';
      setLookup(
        isNotFound
          ? { status: 'notFound' }
          : { status: 'failed', error, retry: () => openTrail(trailId) },
      );
    }
  }

  function handleScannedCode(text: string): void {
    if (isBusyRef.current || scannedTextsRef.current.has(text)) return;
    scannedTextsRef.current.add(text);
    const trailId = parseTrailCode(text);
    if (trailId === null) setLookup({ status: 'notFound' });
    else void openTrail(trailId);
  }

  return { lookup, openTrail, handleScannedCode };
}
