// The entry point of the child process that parses one file.
import { RuleError } from '@dawnstall/domain/errors';
import { parseImport } from './parsing/parse-import.js';

// The listener keeps the process alive until the parent has the whole reply and ends it.
process.on('message', async request => {
  try {
    process.send({ result: await parseImport(request) });
  } catch (error) {
    // Serialising an error drops its own properties.
    const { code, message, details } = error;
    process.send(
      error instanceof RuleError
        ? { refusal: { code, message, details } }
        : { error },
    );
  }
});
