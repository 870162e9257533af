import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fake-services';
import { ServicesContext } from '../platform/services';
import { useAsyncAction } from './use-async-action';

function ServicesProvider({ children }) {
  return <ServicesContext value={createFakeServices()}>{children}</ServicesContext>;
}

it('runs once for a double tap', async () => {
  const action = jest.fn().mockResolvedValue();
  const { result } = renderHook(() => useAsyncAction(action), { wrapper: ServicesProvider });

  await act(async () => {
    result.current.runAction();
    result.current.runAction();
  });

  expect(action).toHaveBeenCalledTimes(1);
});
