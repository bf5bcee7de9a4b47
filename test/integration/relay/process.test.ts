import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST, startLocalSmtpServer } from '../../../dev/server/localSmtpServer';
import {
  CERTIFICATE_PATH,
  MAIL_FROM,
  postDigest,
  stopAfterTest,
  TLS_OPTIONS,
  waitUntil,
} from './relayHarness';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const BASE_ENVIRONMENT = { ...process.env, HOST: LOOPBACK_HOST, PORT: '0', MAIL_FROM };

async function spawnRelay(smtpUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'relay'),
    env: { ...BASE_ENVIRONMENT, SMTP_URL: smtpUrl, NODE_EXTRA_CA_CERTS: CERTIFICATE_PATH },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const relay = stopAfterTest({
    async stop() {
      child.kill('SIGTERM');
      await exitCode;
    },
  });
  const [firstLine] = await once(createInterface(child.stdout), 'line');

  return { ...relay, exitCode, url: `http://${LOOPBACK_HOST}:${JSON.parse(firstLine).port}` };
}

describe('the relay process', () => {
  it('stops `npm run relay` with the name of a missing setting', () => {
    const result = spawnSync('npm run relay', {
      cwd: ROOT_DIRECTORY,
      env: { ...BASE_ENVIRONMENT, SMTP_URL: undefined },
      shell: true,
      encoding: 'utf8',
    });

    expect(result.status).toBe(1);
    expect(result.stderr).toContain('The relay cannot start: SMTP_URL is not set.');
  });

  it.each([
    ['smtp', false],
    ['smtps', true],
  ])('authenticates over TLS with an %s: URL', async (scheme, secure) => {
    const onAuth = jest.fn((_auth, _session, callback) => callback(null, { user: 'relay' }));
    const smtpServer = stopAfterTest(
      await startLocalSmtpServer({ ...TLS_OPTIONS, secure, disabledCommands: [], onAuth }),
    );
    const relay = await spawnRelay(smtpServer.url.replace('smtp://', `${scheme}://relay:p%40ss@`));

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(200);
    expect(onAuth).toHaveBeenCalledWith(
      expect.objectContaining({ username: 'relay', password: 'p@ss' }),
      expect.objectContaining({ secure: true }),
      expect.any(Function),
    );
  });

  it('answers the request in progress before it exits on SIGTERM', async () => {
    const smtpServer = stopAfterTest(await startLocalSmtpServer({ beforeReply: () => sleep(500) }));
    const relay = await spawnRelay(smtpServer.url);
    const pendingReply = postDigest(relay.url);
    await waitUntil(() => smtpServer.messages.length === 1);

    await relay.stop();

    expect((await pendingReply).status).toBe(200);
    expect(await relay.exitCode).toBe(0);
  });
});
