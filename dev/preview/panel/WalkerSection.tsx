import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { useEffect, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Select } from './controls';
import type { PhoneProps } from './phoneHandle';
import { selectActivePack, startWalker, walker } from './simulatedWalker';
import { WalkerPad } from './WalkerPad';

const SPEEDS = {
  'Stand still': 0,
  'Walking pace': 1,
  '3 times': 3,
  '10 times': 10,
  '25 times': 25,
};
const ACCURACIES_M = { Good: 5, Poor: 20, Unusable: 1400, None: null };

function jumpAlongRoute(pack: TrailPack, routeM: number): void {
  const point = getPointAt(measureLine(pack.routeGeometry.coordinates), routeM);
  walker.setState({ routeM, point, destination: null });
}

export function WalkerSection({ phone }: PhoneProps): ReactElement {
  const { store } = phone.runtime;
  const pack = useSyncExternalStore(store.subscribe, () => selectActivePack(store.getState()));
  const { speed, accuracyM, routeM, destination } = useStore(walker);
  useEffect(() => startWalker(phone, speed), [phone, speed]);

  return (
    <section>
      <h2>Walker</h2>
      <div className="row">
        <Select
          label="Speed"
          options={SPEEDS}
          value={speed}
          onChange={value => walker.setState({ speed: value })}
        />
        <Select
          label="GPS"
          options={ACCURACIES_M}
          value={accuracyM}
          onChange={value => walker.setState({ accuracyM: value })}
        />
      </div>
      {pack ? (
        <>
          <WalkerPad pack={pack} />
          <input
            type="range"
            aria-label="Distance along the route"
            max={Math.ceil(pack.lengthM)}
            value={routeM}
            onChange={event => jumpAlongRoute(pack, event.target.valueAsNumber)}
          />
          <div className="row">
            <button disabled={!destination} onClick={() => walker.setState({ destination: null })}>
              Back to the route
            </button>
            <p>Click the plan to stray; slide to jump.</p>
          </div>
        </>
      ) : (
        <p>Open a trail and tap Start walk. The walker sets off by itself, so turn the sound up.</p>
      )}
    </section>
  );
}
