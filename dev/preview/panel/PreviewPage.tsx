import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { PHONE_READY_MESSAGE } from '../simulator/phoneReadyMessage';
import { AccountSection } from './AccountSection';
import { CameraSection } from './CameraSection';
import { ConditionsSection } from './ConditionsSection';
import { Select } from './controls';
import { NotifierSection } from './NotifierSection';
import type { PhoneHandle } from './phoneHandle';
import { WalkerSection } from './WalkerSection';

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
};

export function PreviewPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle | null>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['390 × 844']);
  const [isInPocket, setIsInPocket] = useState(false);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const phoneWindow = frame.current?.contentWindow;
      if (event.data !== PHONE_READY_MESSAGE || !phoneWindow) return;
      const { cameraSource, runtime, simulator } = phoneWindow;
      setPhone({ cameraSource, runtime, simulator });
      setIsInPocket(false);
      simulator.conditions.subscribe(conditions => setIsInPocket(conditions.isInPocket));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function restartApp(): void {
    setPhone(null);
    frame.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe
        ref={frame}
        title="Phone"
        src="/phone.html"
        allow="autoplay; camera"
        inert={isInPocket}
        style={{ ...screenSize, opacity: isInPocket ? 0.15 : 1 }}
      />
      <aside>
        <h1>Glimmerlane preview</h1>
        <div className="row">
          <Select
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
          <button onClick={restartApp}>Restart the app</button>
        </div>
        {phone && (
          <>
            <WalkerSection phone={phone} />
            <ConditionsSection phone={phone} />
            <CameraSection phone={phone} />
            <AccountSection phone={phone} />
            <NotifierSection phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
}
