import { resolveArgumentPath } from '@glimmerlane/server/commands/resolveArgumentPath';
import { describeError } from '@glimmerlane/server/describeError';
import { open } from 'node:fs/promises';
import { parseRecordedWalk } from './parseRecordedWalk';
import { replayWalk } from './replayWalk';
import type { RecordedWalk } from './replayWalk';

const USAGE = 'Usage: npm run replay -- FILE (one JSON walk per line; see docs/guidance.md)';

function parseLine(line: string, lineNumber: number): RecordedWalk {
  try {
    return parseRecordedWalk(line);
  } catch (error) {
    const hint = error instanceof SyntaxError ? '. Each line must be one whole walk, in UTF-8' : '';
    throw new Error(`line ${lineNumber}: ${describeError(error).message}${hint}`);
  }
}

async function replayFile(filePath: string): Promise<void> {
  const file = await open(resolveArgumentPath(filePath));
  let lineNumber = 0;
  let walkCount = 0;
  for await (const rawLine of file.readLines()) {
    lineNumber += 1;
    // `trim` also removes a byte order mark.
    const line = rawLine.trim();
    if (line === '') continue;
    console.log(JSON.stringify({ events: replayWalk(parseLine(line, lineNumber)) }));
    walkCount += 1;
  }
  if (walkCount === 0) throw new Error('the file contains no walks');
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length === 1 && !commandArguments[0].startsWith('-')) {
  const [filePath] = commandArguments;
  await replayFile(filePath).catch((error: unknown) => {
    console.error(`Cannot replay ${filePath}: ${describeError(error).message}`);
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
