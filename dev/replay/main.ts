import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseRecordedWalk } from './parseRecordedWalk';
import { replayWalk } from './replayWalk';
import type { RecordedWalk } from './replayWalk';

const USAGE = 'Usage: npm run replay -- FILE (one JSON walk per line; see docs/guidance.md)';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parseLine(line: string, lineNumber: number): RecordedWalk {
  try {
    return parseRecordedWalk(line);
  } catch (error) {
    const hint = error instanceof SyntaxError ? '. Each line must be one whole walk, in UTF-8' : '';
    throw new Error(`line ${lineNumber}: ${getErrorMessage(error)}${hint}`);
  }
}

async function replayFile(filePath: string): Promise<void> {
  // npm runs scripts in the project's root, and INIT_CWD is where the user ran npm.
  const file = await open(resolve(process.env.INIT_CWD ?? '.', filePath));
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
    console.error(`Cannot replay ${filePath}: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
