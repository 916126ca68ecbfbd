import type { Camera } from '../../src/lib/camera';
import type { LatLon } from '../../src/lib/geo';
import type { Ports } from '../../src/ports';
import type { Conditions, SimulatedPhone } from '../phone/simulatedPhone';
import type { MapOnScreen } from './MapLibreView';

const createPreview = (
  phone: SimulatedPhone,
  onScreen: () => MapOnScreen | undefined,
  ports: Ports,
) => ({
  async moveMap(camera: Omit<Camera, 'heading'>) {
    while (!onScreen()) {
      await new Promise(requestAnimationFrame);
    }
    onScreen()?.moveTo(camera, 0);
    await onScreen()?.settled();
  },
  camera: () => onScreen()?.camera(),
  setOnline: (isOnline: boolean) => phone.conditions.setState({ offline: !isOnline }),
  sendFix: ({
    latitude,
    longitude,
    accuracy,
    timestamp,
  }: LatLon & { accuracy: number; timestamp: number }) =>
    phone.sendFix({
      latitude,
      longitude,
      accuracyM: accuracy,
      time: timestamp,
      altitude: null,
      speedMps: null,
      course: null,
    }),

  set: (conditions: Partial<Conditions>) => phone.conditions.setState(conditions),
  scene: () => onScreen()?.scene(),
  settled: () => onScreen()?.settled(),
  phone,
  ports,
});

declare global {
  interface Window {
    preview: ReturnType<typeof createPreview>;
  }
}

/** Lets tests and scripts drive the preview. docs/preview.md lists the names that are fixed. */
export function exposePreview(...parts: Parameters<typeof createPreview>) {
  window.preview = createPreview(...parts);
}
