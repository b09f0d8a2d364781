import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const INITDB_OPTIONS = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'];

const run = promisify(execFile);
const output = async (command, ...args) => (await run(command, args)).stdout.trim();

/** The path of a PostgreSQL program, such as psql, in PG_BIN or where pg_config says. */
export async function postgresProgram(name) {
  return path.join(process.env.PG_BIN ?? (await output('pg_config', '--bindir')), name);
}

/** The user to run the cluster as, if not the current one: PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (userInfo().uid !== 0) return undefined;
  return {
    uid: Number(await output('id', '-u', 'postgres')),
    gid: Number(await output('id', '-g', 'postgres')),
  };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * A cluster on a loopback port. `settings` are postgresql.conf names and values. It is thrown away,
 * unless `keepIn` names a folder in which it lasts from one start to the next.
 */
export async function startPostgres({ settings = {}, keepIn } = {}) {
  const owner = await clusterOwner();
  const folder = keepIn ? path.resolve(keepIn) : await mkdtemp(path.join(tmpdir(), 'fleet-postgres-'));
  await mkdir(folder, { recursive: true });
  if (owner) await chown(folder, owner.uid, owner.gid);
  const data = path.join(folder, 'data');
  const log = path.join(folder, 'log');
  async function asOwner(name, ...args) {
    // No pipes: on Windows the cluster would inherit them from pg_ctl and hold them open.
    const options = { ...owner, cwd: folder, stdio: 'ignore' };
    const [code] = await once(spawn(await postgresProgram(name), ['-D', data, ...args], options), 'exit');
    if (code !== 0) throw new Error(`${name} ${args.join(' ')} failed in ${folder}`);
  }
  const control = (...args) => asOwner('pg_ctl', '--wait', '--log', log, ...args);

  if (!existsSync(data)) await asOwner('initdb', ...INITDB_OPTIONS);
  const port = await freePort();
  const configuration = { listen_addresses: '127.0.0.1', port, unix_socket_directories: '', ...settings };
  const lines = Object.entries(configuration).map(([name, value]) => `${name} = '${value}'\n`);
  await appendFile(path.join(data, 'postgresql.conf'), lines.join(''));
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    readLog: () => readFile(log, 'utf8'),
    /** `whileDown` runs between the stop and the start. Mode 'immediate' is a crash. */
    async restart({ mode = 'fast', whileDown } = {}) {
      await control('stop', '--mode', mode);
      try {
        await whileDown?.();
      } finally {
        await control('start');
      }
    },
    async stop() {
      await control('stop', '--mode', keepIn ? 'fast' : 'immediate');
      if (!keepIn) await rm(folder, { recursive: true });
    },
  };
}
