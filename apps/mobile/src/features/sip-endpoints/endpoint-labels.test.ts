import { summarizeEndpoints } from './endpoint-labels';
import { SIP_DOMAIN } from './endpoint.fixtures';

it.each([
  [null, ['active'], 'Not set up'],
  [SIP_DOMAIN, [], 'None'],
  [SIP_DOMAIN, ['active', 'disabled', 'active'], '2 active'],
  [SIP_DOMAIN, ['active', 'failing'], '1 failing'],
])('summarizes sipDomain=%s with the states %j as "%s"', (sipDomain, states, expected) => {
  const endpoints = states.map((state) => ({ state }));

  expect(summarizeEndpoints({ sipDomain, endpoints })).toBe(expected);
});
