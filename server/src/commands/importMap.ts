import { pino } from 'pino';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';
import { importMap } from '../maps/importMap';
import type { ImportProgress } from '../maps/importMap';
import { describeStartupFailure } from '../startupAdvice';
import { resolveArgumentPath } from './resolveArgumentPath';

const PROGRESS_STEP_PERCENT = 10;

function formatProgress(progress: ImportProgress): string {
  if (progress.phase === 'building') return 'Building streets and outlines';
  if (progress.phase === 'saving') return 'Saving';
  const stepCount = Math.floor((progress.fraction * 100) / PROGRESS_STEP_PERCENT);
  return `Reading ${stepCount * PROGRESS_STEP_PERCENT}%`;
}

async function runImport(databaseUrl: string, filePath: string): Promise<void> {
  const logger = pino({ level: 'silent' });
  const pool = createPool(databaseUrl, logger);
  let lastLine = '';
  try {
    await migrateDatabase(pool, logger);
    const summary = await importMap(pool, filePath, progress => {
      const line = formatProgress(progress);
      if (line !== lastLine) console.log(line);
      lastLine = line;
    });
    console.log(
      `Imported ${summary.featureCount} features, including ${summary.streetCount} streets and paths. ` +
        `Removed ${summary.deletedCount} that the area no longer has.`,
    );
  } finally {
    await pool.end();
  }
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length !== 1 || fileArguments[0].startsWith('-')) {
  console.error('Usage: npm run map:import -- FILE (an OpenStreetMap .osm.pbf or .osm file)');
  process.exit(2);
}
if (!process.env.DATABASE_URL) {
  console.error(
    'Set DATABASE_URL to the server\'s database, or add the area to the development database with "npm run dev -- --map FILE".',
  );
  process.exit(2);
}

const filePath = resolveArgumentPath(fileArguments[0]);
await runImport(process.env.DATABASE_URL, filePath).catch(error => {
  console.error(`Could not import ${fileArguments[0]}: ${describeStartupFailure(error)}`);
  process.exitCode = 1;
});
