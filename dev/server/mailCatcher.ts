import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  url: string;
  getLastMailText: (email: string) => string | undefined;
  stop: () => void;
}

/** Starts a loopback SMTP server that prints each mail and delivers none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const lastTextByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          lastTextByEmail.set(address, text);
          console.log(`Mail to ${address}: ${text.replace(/\s+/g, ' ')}`);
        }
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getLastMailText: (email) => lastTextByEmail.get(email),
    stop: () => smtpServer.close(),
  };
}
