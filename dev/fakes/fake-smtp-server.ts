import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CODE_LENGTH } from '@all-one/protocol';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface ReceivedCode {
  email: string;
  code: string;
  receivedAt: string;
}

/** Accepts email on loopback, delivers none, and records the sign-in codes. */
export class FakeSmtpServer {
  /** Oldest first. */
  readonly codes: ReceivedCode[] = [];
  /** While true, every email is refused with a temporary failure. */
  isFailing = false;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      void this.receiveEmail(stream, session).then(() => callback(), callback),
  });

  constructor(private readonly onCode?: (code: ReceivedCode) => void) {}

  /** Returns the value for `SMTP_URL`. */
  async start(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  getLatestCode(email: string): string {
    const received = this.codes.findLast((code) => code.email === email);
    if (!received) throw new Error(`No sign-in code was sent to email=${email}`);
    return received.code;
  }

  private async receiveEmail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { text = '' } = await simpleParser(stream);
    if (this.isFailing) throw new Error('The fake SMTP server has isFailing=true');

    const code = CODE_PATTERN.exec(text)?.[0];
    const email = session.envelope.rcptTo[0]?.address;
    if (!code || !email) return;
    const received = { email, code, receivedAt: new Date().toISOString() };
    this.codes.push(received);
    this.onCode?.(received);
  }
}
