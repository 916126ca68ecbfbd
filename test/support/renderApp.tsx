import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { App } from '../../src/App';

export const pause = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets several rounds of effects and queries run. */
export async function settle(rounds = 6) {
  for (let round = 0; round < rounds; round++) {
    await pause();
  }
}

export async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await layOut();
}

async function layOut() {
  await settle(2);
  screen
    .queryAllByTestId('map')
    .forEach(map =>
      fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 780 } } }),
    );
  await settle(2);
}

/** The whole app, with a map that draws nothing and exposes what it was handed. */
export async function renderApp(world, ports = world.newPorts()) {
  const map = { isBroken: false };

  function MapView(props) {
    if (map.isBroken) {
      throw new Error('The map broke');
    }
    const { current } = useRef({ camera: props.initialCamera });
    const moveTo = change => props.onSettled((current.camera = { ...current.camera, ...change }));
    current.moveTo = moveTo;
    useImperativeHandle(props.ref, () => ({ moveTo }));
    useEffect(() => {
      const beneath = map.front;
      map.front = current;
      current.moveTo({});
      return () => (map.front = beneath);
    }, [current]);
    Object.assign(current, props);
    return null;
  }

  world.storedSettings ??= '{"disclaimerAccepted":true}';
  render(<App ports={{ ...ports, MapView }} />);
  await layOut();
  return map;
}
