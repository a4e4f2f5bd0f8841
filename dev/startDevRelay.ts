// Runs the relay's dev entry point, which reads HOST, PORT and DATABASE_URL and checks PostgreSQL.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.join(__dirname, '../server');

if (!existsSync(path.join(serverDirectory, 'node_modules/ts-node'))) {
    console.error(
        'The AI DJ relay did not start. Its packages are missing: run `npm ci --prefix server`.',
    );
    process.exit(1);
}

// A shell is needed on Windows, where npm is a batch file.
spawn('npm run --silent start:dev', { cwd: serverDirectory, stdio: 'inherit', shell: true }).on(
    'exit',
    exitCode => process.exit(exitCode ?? 0),
);
