import type { Mail, Mailer } from '@bunchline/server/integrations/mailer.ts';

export class FakeMailer implements Mailer {
  private readonly mails: Mail[] = [];
  private isAvailable = true;

  async sendMail(mail: Mail) {
    if (!this.isAvailable) {
      throw new Error('SMTP connection refused');
    }
    this.mails.push(mail);
  }

  setAvailable(isAvailable: boolean) {
    this.isAvailable = isAvailable;
  }

  listMails(email: string) {
    return this.mails.filter((mail) => mail.to === email);
  }

  getSignInCode(email: string) {
    const code = this.listMails(email)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`The last mail to ${email} has no sign-in code`);
    }
    return code;
  }
}
