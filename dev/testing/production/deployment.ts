import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { z } from 'zod';
import { startFakeSmtpServer } from '../../fakes/server/fake-smtp-server.ts';
import type { Inbox } from '../../fakes/server/inbox.ts';
import { LOCAL_CLIENT_ID, startLocalOidcIssuer, type LocalOidcIssuer } from '../../fakes/server/local-oidc-issuer.ts';
import { rootDirectory } from '../../scripts/expo-cli.ts';
import { createTemporaryDatabase, dropDatabase } from '../../server/databases.ts';
import { findFreePort } from '../../server/find-free-port.ts';

export const PUBLIC_URL = 'https://app.example.com';

export interface ServerProcess {
  url: string;
  /** Of the server, which is a child of npm. */
  pid: number;
  logLines: string[];
  /** Sends SIGKILL, and resolves once the process has ended. */
  kill: () => Promise<void>;
  /** Sends SIGTERM, and returns the exit code. */
  stop: () => Promise<number | undefined>;
}

/** An empty database and storage directory, with local providers, on which `npm start` can run. */
export interface Deployment {
  /** The required variables only, so Stripe, Xero and SMS are unconfigured. */
  environment: Record<'DATABASE_URL' | 'STORAGE_DIRECTORY', string>;
  issuer: LocalOidcIssuer;
  inbox: Inbox;
  startProcess: (options?: { port?: number; environment?: Record<string, string> }) => Promise<ServerProcess>;
  /** Stops the processes, and removes everything. */
  close: () => Promise<void>;
}

export async function createDeployment(projectDirectory = rootDirectory): Promise<Deployment> {
  const inbox: Inbox = { messages: [], pushes: [], isDown: false };
  const smtpServer = await startFakeSmtpServer(inbox);
  const issuer = await startLocalOidcIssuer();
  const environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'trade-service-')),
    PUBLIC_URL,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    EMAIL_FROM_ADDRESS: 'documents@example.com',
    APPLE_BUNDLE_ID: 'au.example.app',
    APPLE_JWKS_URL: issuer.jwksUrl,
    GOOGLE_CLIENT_IDS: LOCAL_CLIENT_ID,
    GOOGLE_JWKS_URL: issuer.jwksUrl,
  };
  const processes: ServerProcess[] = [];

  return {
    environment,
    issuer,
    inbox,
    async startProcess(options = {}) {
      const port = options.port ?? (await findFreePort());
      const serverProcess = await runNpmStart(projectDirectory, port, { ...environment, ...options.environment });
      processes.push(serverProcess);
      return serverProcess;
    },
    async close() {
      await Promise.all(processes.map(({ stop }) => stop()));
      await Promise.all([smtpServer.close(), issuer.close(), dropDatabase(environment.DATABASE_URL)]);
      await rm(environment.STORAGE_DIRECTORY, { recursive: true });
    },
  };
}

/** Resolves once the server listens. Rejects with its standard error if it exits first. */
function runNpmStart(cwd: string, port: number, environment: Record<string, string>): Promise<ServerProcess> {
  const subprocess = execa('npm', ['start', '--silent'], {
    cwd,
    env: { ...environment, PORT: String(port) },
    reject: false,
    forceKillAfterDelay: false,
  });
  const logLines: string[] = [];

  async function stopProcess(): Promise<number | undefined> {
    subprocess.kill('SIGTERM');
    return (await subprocess).exitCode;
  }

  async function killProcess(pid: number): Promise<void> {
    process.kill(pid, 'SIGKILL');
    await subprocess;
  }

  return new Promise((resolve, reject) => {
    createInterface(subprocess.stdout).on('line', (line) => {
      logLines.push(line);
      if (!line.includes('Server listening')) return;
      const { pid } = z.object({ pid: z.int().positive() }).parse(JSON.parse(line));
      resolve({ url: `http://127.0.0.1:${port}`, pid, logLines, stop: stopProcess, kill: () => killProcess(pid) });
    });
    void subprocess.then(({ stderr }) => reject(new Error(`npm start exited: ${stderr}`)));
  });
}
