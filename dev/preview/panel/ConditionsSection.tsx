import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Checkbox } from './controls';
import type { PhoneProps } from './phoneHandle';

const CONDITIONS = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isInPocket', 'In a pocket'],
  ['isStorageFull', 'Storage full'],
  ['isLargeText', 'Large text'],
  ['isLocationAllowed', 'Location allowed'],
  ['isCameraAllowed', 'Camera allowed'],
] as const;

export function ConditionsSection({ phone: { simulator } }: PhoneProps): ReactElement {
  const conditions = useStore(simulator.conditions);
  const { isWatchingLocation, serviceNotification, vibrations } = useStore(simulator.activity);
  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        {CONDITIONS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={conditions[name]}
            onChange={isChecked => simulator.conditions.setState({ [name]: isChecked })}
          />
        ))}
      </div>
      <p>
        Location {isWatchingLocation ? 'on' : 'off'} · foreground service{' '}
        {serviceNotification ? 'on' : 'off'} · vibrations {vibrations.length}
      </p>
    </section>
  );
}
