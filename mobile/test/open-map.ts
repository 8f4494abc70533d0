import type { AreaGeometry } from '@frostcall/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './render-app';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function openMapTab(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Map' });
  return app;
}

export async function skipIntro() {
  fireEvent.press(await screen.findByRole('button', { name: 'Skip the intro' }));
  await screen.findByRole('button', { name: 'Center on me' });
}

export async function openMap(options?: RenderOptions) {
  const app = await openMapTab(options);
  await skipIntro();
  return app;
}

/** A triangle that contains the coordinate `lat`, `lon`. */
export function buildAreaAround({ lat, lon }: { lat: number; lon: number }): AreaGeometry {
  const ring: [number, number][] = [
    [lon - 0.3, lat - 0.2],
    [lon + 0.3, lat - 0.2],
    [lon, lat + 0.3],
    [lon - 0.3, lat - 0.2],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}
