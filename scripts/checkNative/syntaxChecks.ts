import assert from 'node:assert/strict';
import { runCheck } from './runCheck';
import { findSyntaxErrors } from './syntaxTree';

/** Parses the sources. Type errors need the platform's compiler. */
export function checkNativeSyntax(): void {
  runCheck('Swift in targets/ has no syntax error', () => {
    assert.deepEqual(findSyntaxErrors('targets', '.swift'), []);
  });

  runCheck('Swift in modules/ has no syntax error', () => {
    assert.deepEqual(findSyntaxErrors('modules', '.swift'), []);
  });

  runCheck('Kotlin in modules/ has no syntax error', () => {
    assert.deepEqual(findSyntaxErrors('modules', '.kt'), []);
  });
}
