import { buildServerCommand, runCommand } from './commands';

const checkFlag = process.argv.includes('--check') ? '--check' : '';

runCommand(buildServerCommand(`python -m dev.write_openapi ${checkFlag}`));
runCommand(
  `openapi-typescript server/openapi.json --output src/lib/api/generated.ts --default-non-nullable=false ${checkFlag}`,
);
