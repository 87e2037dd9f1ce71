import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270114 });

// Hermes lacks these built-ins. Without this, code that uses one would pass here and throw on a phone.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete Array.fromAsync;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages.join('\n')}`);
  }
});
