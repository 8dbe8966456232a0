import { inspect } from 'node:util';

import { installErrorRedaction } from './errorReporting';

function reportUncaught(thrownValue) {
  const reportError = jest.fn();
  ErrorUtils.setGlobalHandler(reportError);
  installErrorRedaction();
  ErrorUtils.getGlobalHandler()(thrownValue, true);
  return reportError.mock.lastCall[0];
}

it('keeps the class and the stack frames', () => {
  expect(reportUncaught(new RangeError('invalid')).stack).toMatch(
    /^RangeError\n\s+at .*errorReporting\.test/,
  );
});

it.each([
  ['message', new Error('Clinic visit')],
  ['message line that resembles a frame', new Error('Meet\n  at Clinic visit')],
  ['cause', new Error('failed', { cause: 'Clinic visit' })],
  ['property', Object.assign(new Error('failed'), { title: 'Clinic visit' })],
  ['thrown string', 'Clinic visit'],
])('removes an event title from a %s', (_location, thrownValue) => {
  expect(inspect(reportUncaught(thrownValue), { showHidden: true })).not.toContain('Clinic');
});
