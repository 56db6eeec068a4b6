const LOOPBACK =
  /^\w+:\/\/(([\w.-]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?([/#]|$)/i;

/** Whether a link opens only on the computer that the server runs on. */
export const isLoopbackUrl = (url: string): boolean => LOOPBACK.test(url);
