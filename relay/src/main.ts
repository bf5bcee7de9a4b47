import { createRelayApp } from './app';
import { parseConfig } from './config';
import { startHttpServer } from './httpServer';
import { logToStdout } from './log';

async function startRelay(): Promise<void> {
  const config = parseConfig(process.env);
  const app = createRelayApp(config, logToStdout);
  const server = await startHttpServer(app, config.host, config.port);

  // Not `once`: Ctrl-C can arrive twice, from the terminal and forwarded by npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logToStdout({ event: 'stopping' });
      void server.stop();
    });
  }
  logToStdout({ event: 'listening', port: server.port });
}

startRelay().catch((error: Error) => {
  console.error(`The relay cannot start: ${error.message}. See docs/relay.md.`);
  process.exitCode = 1;
});
