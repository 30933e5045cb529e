import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SMTP_PORT } from './environment';

/** Receives the server's emails on `SMTP_PORT`, which only one test at a time can bind. */
export async function openMailbox() {
  const emails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      emails.push(await simpleParser(stream));
      acknowledge();
    },
  });
  await new Promise<void>((resolve) => server.listen(SMTP_PORT, '127.0.0.1', resolve));
  return {
    findEmail: (recipient: string) => emails.find((email) => email.to.text === recipient),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
