import { once } from 'node:events';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps what the real mailer sends. */
export async function startSmtpInbox({ onMail, port = 0 }) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, smtpSession, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        const mail = { to: smtpSession.envelope.rcptTo[0].address, subject, text, html };
        mails.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    /** Newest first. */
    listMails: (to) => mails.filter((mail) => !to || mail.to === to.toLowerCase()),
    close: promisify(smtpServer.close.bind(smtpServer)),
  };
}
