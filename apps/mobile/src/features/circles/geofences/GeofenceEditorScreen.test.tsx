import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import {
  createFakeServices,
  DEVICE_POSITION,
  type FakeServices,
} from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderCircleMap } from '../../../../test/render-circles';
import { HOME, SCHOOL } from '../circle.fixtures';

const GEOFENCE_PATH = '/v1/circles/:circleId/geofences/:geofenceId';

async function openEditor(rowName: string | RegExp, services?: FakeServices) {
  await renderCircleMap({}, services);
  await pressButton('Places');
  await pressButton(rowName);
  return screen.findByLabelText('Place name');
}

async function submitEditor(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByRole('heading', { name: 'Places' });
}

it("saves a new geofence at the map's centre, with the chosen radius", async () => {
  const saveGeofence = mockRoute(`PUT ${GEOFENCE_PATH}`);
  fireEvent.changeText(await openEditor('Add a place'), 'Work');

  fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 60.2, lng: 24.9 });
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 300);
  await submitEditor('Save place');

  expect(saveGeofence.mock.lastCall[0].body).toEqual({
    name: 'Work',
    lat: 60.2,
    lng: 24.9,
    radiusMeters: 300,
  });
});

it("moves a geofence to the device's position when the map is unavailable", async () => {
  const saveGeofence = mockRoute(`PUT ${GEOFENCE_PATH}`);
  const services = createFakeServices();
  services.maps.isSupported = false;
  await openEditor(/^Home/, services);

  await pressButton(/^Use my location/);
  await submitEditor('Save place');

  expect(saveGeofence.mock.calls).toMatchObject([
    [{ params: { geofenceId: HOME.id }, body: { lat: DEVICE_POSITION.lat } }],
  ]);
});

it('keeps the name when saving fails', async () => {
  mockRoute(`PUT ${GEOFENCE_PATH}`, () => createErrorResponse('too_many_geofences'));
  fireEvent.changeText(await openEditor('Add a place'), 'Work');

  await pressButton('Save place');

  expect(await screen.findByText('A circle can have up to 20 places.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Work');
});

it('deletes a geofence after a confirmation', async () => {
  const deleteGeofence = mockRoute(`DELETE ${GEOFENCE_PATH}`);
  await openEditor(/^School/);

  await pressButton('Delete place');
  await submitEditor('Delete');

  expect(deleteGeofence.mock.calls).toMatchObject([[{ params: { geofenceId: SCHOOL.id } }]]);
});
