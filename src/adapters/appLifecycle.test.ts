import { createEmitter } from '../domain/emitter';
import { createAppLifecycle } from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])("in state '%s', isInForeground is %p", (currentState, expectedResult) => {
  expect(createAppLifecycle({ currentState }).isInForeground()).toBe(expectedResult);
});

test('reports only changes between foreground and background', () => {
  const stateChanges = createEmitter();
  const listener = jest.fn();
  createAppLifecycle({
    currentState: 'active',
    addEventListener: (_eventName, handler) => ({ remove: stateChanges.subscribe(handler) }),
  }).subscribeToForeground(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) {
    stateChanges.emit(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
