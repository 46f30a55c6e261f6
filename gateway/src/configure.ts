import { parseSettings } from './settings';
import { writeConfiguration } from './writeConfiguration';

const [settingsFile, outputDirectory] = process.argv.slice(2);

try {
  if (settingsFile === undefined || outputDirectory === undefined) {
    throw new Error('Usage: configure.ts <settings file> <output directory>');
  }
  process.loadEnvFile(settingsFile);
  await writeConfiguration(parseSettings(process.env), outputDirectory);
  console.log(`Wrote the gateway configuration to ${outputDirectory}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
