/** Runs PostgreSQL and SeaweedFS on loopback, in a scratch folder, after installing them if need be. */
import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  chmodSync,
  chownSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';

const TOOLCHAIN = join(__dirname, '..', '..', '.toolchain', 'services');
const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;
const NOBODY = 65_534;

/** Test servers read this, as JSON, from TEST_SERVICES. */
export interface Services {
  psql: string;
  postgresUrl: string;
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

const program = (name: string) => join(TOOLCHAIN, 'bin', name);
const secret = () => randomBytes(16).toString('hex');

function install() {
  if (['postgres', 'weed'].every((name) => existsSync(program(name)))) return;
  console.log('Installing PostgreSQL and SeaweedFS into .toolchain/ with micromamba.');
  const args = [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    TOOLCHAIN,
    '--channel',
    'conda-forge',
    'postgresql',
    'seaweedfs',
  ];
  try {
    execFileSync('micromamba', args, { stdio: 'inherit' });
  } catch (cause) {
    throw new Error('That failed. It needs micromamba on PATH (https://mamba.readthedocs.io).', { cause });
  }
}

export async function freePorts(count: number): Promise<number[]> {
  const probes = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/**
 * PostgreSQL will not run as root. It runs as nobody then, keeping root's access to files, as the project may lie
 * in a folder that only root can enter.
 */
function unprivileged(folder: string, name: string, args: string[]): [string, string[]] {
  if (process.getuid?.() !== 0) return [program(name), args];
  chownSync(folder, NOBODY, NOBODY);
  const ids = [`--reuid=${NOBODY}`, `--regid=${NOBODY}`, '--clear-groups'];
  const right = ['--inh-caps=+dac_override', '--ambient-caps=+dac_override', '--securebits=+no_setuid_fixup'];
  return ['setpriv', [...ids, ...right, program(name), ...args]];
}

export async function startServices() {
  install();
  const scratch = mkdtempSync(join(tmpdir(), 'piano-services-'));
  chmodSync(scratch, 0o711);
  const running: { child: ChildProcess; signal: NodeJS.Signals; closed: Promise<unknown> }[] = [];

  function folderFor(name: string) {
    mkdirSync(join(scratch, name), { mode: 0o700 });
    return join(scratch, name);
  }

  async function start(cwd: string, [command, args]: [string, string[]], signal: NodeJS.Signals, ask: () => unknown) {
    const log = openSync(`${cwd}.log`, 'w');
    const child = spawn(command, args, { cwd, stdio: ['ignore', log, log] } satisfies SpawnOptions);
    running.push({ child, signal, closed: once(child, 'close') });
    for (const end = Date.now() + START_TIMEOUT_MS; Date.now() < end && child.exitCode === null; await sleep(200)) {
      try {
        if (await ask()) return;
      } catch {
        // It is not listening yet.
      }
    }
    throw new Error(`${command} did not start:\n${readFileSync(`${cwd}.log`, 'utf8')}`);
  }

  async function startPostgres(port: number) {
    const [folder, password] = [folderFor('postgres'), secret()];
    writeFileSync(join(folder, 'password'), password);
    const setup = [
      '--pgdata=data',
      '--username=test',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--no-sync',
      '--encoding=UTF8',
      '--no-locale',
    ];
    execFileSync(...unprivileged(folder, 'initdb', setup), { cwd: folder });
    const args = ['-D', 'data', '-h', HOST, '-p', String(port), '-k', '', '-N', '200'];
    const isReady = () => execFileSync(program('pg_isready'), ['-h', HOST, '-p', String(port)]);
    await start(folder, unprivileged(folder, 'postgres', args), 'SIGQUIT', isReady);
    return { psql: program('psql'), postgresUrl: `postgres://test:${password}@${HOST}:${port}` };
  }

  async function startSeaweed(ports: number[]) {
    const folder = folderFor('seaweed');
    const [bucket, accessKey, secretKey] = ['scores', secret(), secret()];
    const identities = [{ name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }];
    writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
    const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);
    const args = [
      ...['server', '-dir=.', `-ip=${HOST}`, `-ip.bind=${HOST}`, '-master.telemetry=false'],
      ...['-master.volumeSizeLimitMB=1024', '-volume.max=32', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
      ...[`-s3.localSocket=${join(folder, 's3.sock')}`, `-filer.localSocket=${join(folder, 'filer.sock')}`],
      ...listeners.map((option, at) => `${option}=${ports[at]}`),
    ];
    const endpoint = `http://${HOST}:${ports[0]}`;
    const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
    await start(folder, [program('weed'), args], 'SIGKILL', async () => {
      await client.fetch(`${endpoint}/${bucket}`, { method: 'PUT' });
      return (await client.fetch(`${endpoint}/${bucket}/ready`, { method: 'PUT', body: 'x'.repeat(4096) })).ok;
    });
    return { endpoint, bucket, accessKey, secretKey };
  }

  async function stop() {
    for (const { child, signal } of running) child.kill(signal);
    await Promise.allSettled(running.map(({ closed }) => closed));
    rmSync(scratch, { recursive: true, force: true });
  }

  try {
    const [port = 0, ...ports] = await freePorts(9);
    const services: Services = { ...(await startPostgres(port)), ...(await startSeaweed(ports)) };
    return { services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
