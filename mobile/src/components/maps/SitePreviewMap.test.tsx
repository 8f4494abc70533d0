import { createFakeDevice } from '@frostcall/dev/fakes/device/fake-device';
import { render, screen } from '@testing-library/react-native';
import { DeviceContext } from '../../device/device-context';
import { SitePreviewMap } from './SitePreviewMap';

function createPreview(device: ReturnType<typeof createFakeDevice>, lon: number) {
  return (
    <DeviceContext value={device}>
      <SitePreviewMap lat={42.8864} lon={lon} name="Buffalo Hub" isHub />
    </DeviceContext>
  );
}

test('the map follows the typed coordinate', () => {
  const device = createFakeDevice();
  render(createPreview(device, -78.8784));

  screen.rerender(createPreview(device, -87.6));

  expect(device.maps.current?.region.lon).toBe(-87.6);
  expect(screen.queryByText('This pin is outside the United States.')).toBeNull();
});

test('a dropped minus sign shows the corrected longitude', () => {
  render(createPreview(createFakeDevice(), 78.8784));

  expect(screen.getByText('Did you mean longitude -78.8784?')).toBeOnTheScreen();
});

test('a build with no map provider shows the warning without mounting a map', () => {
  const device = createFakeDevice();
  device.maps.isAvailable = false;

  render(createPreview(device, 78.8784));

  expect(screen.getByText('This pin is outside the United States.')).toBeOnTheScreen();
  expect(device.maps.current).toBeNull();
});
