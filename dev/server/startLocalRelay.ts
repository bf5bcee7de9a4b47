import { startLocalMailStack } from './localMailStack';

const RELAY_PORT = 8787;
const INBOX_PORT = 8788;

async function startLocalRelay(): Promise<void> {
  const stack = await startLocalMailStack({ relayPort: RELAY_PORT, inboxPort: INBOX_PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stack.stop().then(() => process.exit()));
  }

  console.log(`Relay: ${stack.relayUrl}`);
  console.log(`Inbox: ${stack.inboxUrl}`);
  console.log(`SMTP:  ${stack.smtpUrl}`);
}

startLocalRelay().catch((error: Error) => {
  console.error(`The local relay cannot start: ${error.message}`);
  process.exitCode = 1;
});
