import { screen } from '@testing-library/react-native';
import { renderView } from '../../../../test/render-view';
import { GatewayRemoved, LimitReached, NotConfigured } from './EndpointListView.stories';

it.each([
  [/which is the limit/, LimitReached],
  [/SIP isn't set up/, NotConfigured],
  [/has no SIP gateway/, GatewayRemoved],
])('says %s in place of offering to add an endpoint', (explanation, Story) => {
  renderView(<Story />);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add endpoint' })).toBeNull();
});
