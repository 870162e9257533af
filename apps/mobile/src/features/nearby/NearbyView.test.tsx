import { NetworkError } from '@all-one/client';
import { ApiError, MINUTE_MS } from '@all-one/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import { pressButton } from '../../../test/press-button';
import { renderView } from '../../../test/render-view';
import { ServicesContext } from '../../platform/services';
import { createResult, createUsersAt, NEARBY_VIEW_PROPS, NOOR } from './nearby.fixtures';
import { NearbyView, type NearbyViewProps } from './NearbyView';

const OFFLINE = { type: 'error', error: new NetworkError('The device is offline') } as const;

function renderNearby(props: Partial<NearbyViewProps>) {
  renderView(
    <ServicesContext value={createFakeServices()}>
      <NearbyView {...NEARBY_VIEW_PROPS} {...props} />
    </ServicesContext>,
  );
}

function renderMap(props: Partial<NearbyViewProps>) {
  renderNearby({ mode: 'map', ...props });
  fireEvent(screen.getByTestId('nearby-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

describe('radius', () => {
  it('shows the dragged value without searching', () => {
    const onChangeRadius = jest.fn();
    renderNearby({ result: null, onChangeRadius });

    fireEvent(screen.getByLabelText('Radius'), 'slidingStart', 25);
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 40);

    expect(screen.getByText('Within 40 km')).toBeOnTheScreen();
    expect(onChangeRadius).not.toHaveBeenCalled();
  });

  it("applies a screen reader's adjustment, which has no release", () => {
    const onChangeRadius = jest.fn();
    renderNearby({ result: null, onChangeRadius });

    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 30);

    expect(onChangeRadius).toHaveBeenCalledWith(30);
  });

  it('offers the largest radius when nobody is in range', async () => {
    const onChangeRadius = jest.fn();
    renderNearby({ result: createResult([]), onChangeRadius });

    await pressButton('Search within 100 km');

    expect(onChangeRadius).toHaveBeenCalledWith(100);
  });
});

describe('list', () => {
  it('says that a full result holds only the nearest users', async () => {
    renderNearby({ result: createResult(createUsersAt(Array(200).fill(1))) });

    expect(await screen.findByText('Nearest 200')).toBeOnTheScreen();
  });

  it('replaces an unavailable map, and has no switch', async () => {
    renderNearby({ mode: 'map', isMapAvailable: false });

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('map', () => {
  it("opens a user's profile from their pin", async () => {
    const onOpenUser = jest.fn();
    renderMap({ result: createResult([NOOR]), onOpenUser });

    await pressButton('Noor Haddad, 1 km away');

    expect(onOpenUser).toHaveBeenCalledWith(NOOR);
  });

  it("opens a user's profile from their cluster", async () => {
    const onOpenUser = jest.fn();
    const users = createUsersAt(Array(8).fill(3));
    renderMap({ result: createResult(users), onOpenUser });

    await pressButton('8 people, 3 km away');
    await pressButton('Leo Brandt, 3 km away');

    expect(onOpenUser).toHaveBeenCalledWith(users[1]);
  });
});

describe('failures', () => {
  it.each([
    ["Couldn't find your location", { type: 'positionNotFound' }],
    ['No connection', OFFLINE],
    [
      /Try again in 12 minutes/,
      { type: 'error', error: new ApiError('rate_limited', '', 12 * MINUTE_MS) },
    ],
    ["Couldn't search nearby", { type: 'error', error: new ApiError('internal_error', '') }],
  ] as const)('shows %s with a retry', async (expectedText, failure) => {
    const onRetry = jest.fn();
    renderNearby({ result: null, failure, onRetry });

    await pressButton('Retry');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(onRetry).toHaveBeenCalled();
  });

  it('keeps earlier results under a notice', async () => {
    renderNearby({ failure: OFFLINE });

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  });
});
