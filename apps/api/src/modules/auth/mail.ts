import { CODE_MINUTES, type Locale } from '@kickstand/domain';
import { accountMails } from '../../db/schema/notices';
import { type Mail, MailError } from '../../gateways/mail/gateway';
import type { PublicContext } from '../../http/context';
import { createTranslator } from '../../i18n/translator';

// None of these holds a name: whoever types an address may not own it, nor write to its owner.
const translator = createTranslator({
  en: {
    'verify.subject': '{{code}} is your Kickstand code',
    'verify.text':
      'Enter this code in Kickstand to verify your e-mail address:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you did not sign up, ignore this message: no account is made without the code.',
    'reset.subject': '{{code}} is your Kickstand password reset code',
    'reset.text':
      'Enter this code in Kickstand to choose a new password:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this message: your password stays as it is.',
    'taken.subject': 'You already have a Kickstand account',
    'taken.text':
      'Someone tried to sign up with this address, which already has an account. Nothing has changed.\n\nIf it was you, sign in with the password you had before, or choose "Forgot password?" on the Sign in screen.',
  },
  'pt-BR': {
    'verify.subject': '{{code}} é o seu código do Kickstand',
    'verify.text':
      'Digite este código no Kickstand para verificar seu e-mail:\n\n{{code}}\n\nEle vale uma vez, por {{minutes}} minutos. Se você não se cadastrou, ignore esta mensagem: nenhuma conta é criada sem o código.',
    'reset.subject': '{{code}} é o seu código para redefinir a senha do Kickstand',
    'reset.text':
      'Digite este código no Kickstand para escolher uma nova senha:\n\n{{code}}\n\nEle vale uma vez, por {{minutes}} minutos. Se você não o pediu, ignore esta mensagem: sua senha continua a mesma.',
    'taken.subject': 'Você já tem uma conta no Kickstand',
    'taken.text':
      'Alguém tentou se cadastrar com este e-mail, que já tem uma conta. Nada foi alterado.\n\nSe foi você, entre com a senha que já usava ou escolha "Esqueceu a senha?" na tela Entrar.',
  },
});

/** Tried once: a retry would have to keep the code, and whoever waits can ask for another. */
async function sendAndNote(ctx: PublicContext, mail: Mail): Promise<void> {
  const failure = await ctx.mail.send(mail).then(
    () => null,
    (error: unknown) => {
      if (!(error instanceof MailError)) throw error;
      ctx.log.warn({ reason: error.message }, 'A sign-up or reset mail could not be sent');
      return error.message;
    },
  );
  await ctx.db.insert(accountMails).values({ at: ctx.clock.now(), failure });
}

/** Sent after the reply, since a slow or failing mail server would show who gets mail. */
export function mailLater(
  ctx: PublicContext,
  { email, locale }: { email: string; locale: Locale },
  kind: 'verify' | 'reset' | 'taken',
  code?: string,
): void {
  const t = translator(locale);
  const values = { code, minutes: CODE_MINUTES };
  const mail = {
    to: email,
    subject: t(`${kind}.subject`, values),
    text: t(`${kind}.text`, values),
  };
  ctx.background(sendAndNote(ctx, mail));
}
