import { renderHook, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../test/fake-services';
import { SwrProvider } from '../../app/SwrProvider';
import { ServicesContext } from '../../platform/services';
import { useMapStatus } from './use-map-status';

function renderMapStatus(services: FakeServices) {
  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <SwrProvider>{children}</SwrProvider>
      </ServicesContext>
    );
  }
  return renderHook(useMapStatus, { wrapper: Providers }).result;
}

it('is ready once the tiles have loaded', async () => {
  const status = renderMapStatus(createFakeServices());

  await waitFor(() => expect(status.current).toBe('ready'));
});

it('is unavailable if the tiles fail to load', async () => {
  const services = createFakeServices();
  services.maps.loadTiles.mockRejectedValue(new Error('The disk is full'));

  const status = renderMapStatus(services);

  await waitFor(() => expect(status.current).toBe('unavailable'));
});

it('is unavailable from the first render in a build without maps', () => {
  const services = createFakeServices();
  services.maps.isSupported = false;

  expect(renderMapStatus(services).current).toBe('unavailable');
});
