import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Conditions, SimulatedPhone } from '../phone/simulatedPhone';
import { startWalk } from '../phone/walk';
import { SAMPLE_VIEW } from '../sample/plan';

const SWITCHES: [keyof Conditions, string][] = [
  ['offline', 'Offline'],
  ['mobileData', 'Mobile data'],
  ['deadSignal', 'One bar: every request hangs'],
  ['slowCadastre', 'Slow cadastre'],
  ['failingCadastre', 'Failing cadastre'],
  ['locationDenied', 'Location denied'],
  ['noCompass', 'No compass'],
  ['lowStorage', 'Low storage'],
  ['inBackground', 'App in background'],
];

export function ControlPanel({ phone, isLive }: { phone: SimulatedPhone; isLive: boolean }) {
  const conditions = useStore(phone.conditions);
  const [isWalking, setWalking] = useState(false);
  useEffect(() => (isWalking ? startWalk(phone) : undefined), [isWalking, phone]);

  return (
    <details open={useWindowDimensions().width >= 760}>
      <summary>{isLive ? 'Preview: real services' : 'Preview: made-up land'}</summary>
      <form>
        <p>
          {isLive
            ? 'The phone is simulated; the maps and the cadastre are the real ones.'
            : 'The phone is simulated. The sample municipality and all imagery are made up, and nothing leaves this computer.'}
        </p>
        <button type="button" onClick={() => window.preview.moveMap(SAMPLE_VIEW)}>
          Go to the sample area
        </button>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={conditions[name]}
              onChange={event => phone.conditions.setState({ [name]: event.target.checked })}
            />{' '}
            {label}
          </label>
        ))}
        <label>
          <input type="checkbox" checked={isWalking} onChange={() => setWalking(!isWalking)} />{' '}
          Simulated GPS walk
        </label>
      </form>
    </details>
  );
}
