import * as z from 'zod';

const SERVER_ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
/** Names that exist only on a local network, for which nobody can get a certificate. */
const LOCAL_HOST = /^(localhost|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function serverUrlOf(typed: string): string {
  const [, scheme, host = '', port = '', path = ''] = SERVER_ADDRESS.exec(typed) ?? [];
  const usualScheme = LOCAL_HOST.test(host.toLowerCase()) ? 'http://' : 'https://';
  return `${scheme ?? usualScheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your email')
    .regex(/^\S+@\S+$/, 'Write your email like name@company.com'),
  password: z.string().min(1, 'Enter your password'),
  serverUrl: z
    .string()
    .trim()
    .regex(SERVER_ADDRESS, "Enter your server's address, like logs.company.com")
    .transform(serverUrlOf),
});
