import * as z from 'zod';

const SERVER_ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Plain HTTP shows the password to the network, so it is used only where it is typed. */
function serverUrlOf(typed: string): string {
  const [, scheme = 'https://', host = '', port = '', path = ''] = SERVER_ADDRESS.exec(typed) ?? [];
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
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
