import { format } from 'node:util';

const messages: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

function assertNoMessages() {
  const recordedMessages = messages.splice(0);
  if (recordedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${recordedMessages.join('\n\n')}`);
  }
}

/** Fails a test that logs an error or a warning. A test that expects one spies on `console`. */
export function failOnConsole() {
  console.error = recordMessage;
  console.warn = recordMessage;
  afterEach(assertNoMessages);
  afterAll(assertNoMessages);
}
