import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import '../src/i18n/i18n';

configure({ asyncUtilTimeout: 15_000 });

/** react-native-modal, which the specification requires, still calls this deprecated API. */
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;
let warnings: string[] = [];

function recordWarning(...values: unknown[]) {
  const message = format(...values);
  if (!EXPECTED_WARNING.test(message)) warnings.push(message);
}

beforeEach(() => {
  // The app talks to a real server on real timers, so its updates happen outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  warnings = [];
  console.warn = recordWarning;
  console.error = recordWarning;
});

afterEach(() => {
  if (warnings.length > 0) throw new Error(`Unexpected console output:\n${warnings.join('\n\n')}`);
});
