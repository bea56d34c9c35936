import { format } from 'node:util';

let consoleMessages = [];

function recordMessage(...values) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  consoleMessages = [];
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
