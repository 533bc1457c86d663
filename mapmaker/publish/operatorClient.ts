import axios, { isAxiosError, type AxiosInstance } from 'axios';

export interface OperatorAccess {
  serverUrl: string;
  token: string;
}

/** With no answer for this long, the server is taken to be gone. */
const TIMEOUT_MS = 30_000;

/** The token comes from the environment, so that it shows in no list of processes. */
export function operatorAccess(serverUrl: string): OperatorAccess {
  if (!/^https?:$/.test(URL.parse(serverUrl)?.protocol ?? '')) {
    throw new Error(`${serverUrl}: the server's address must start with http:// or https://`);
  }
  const token = process.env.SHUNLU_OPERATOR_TOKEN;
  if (!token) throw new Error('SHUNLU_OPERATOR_TOKEN is not set');
  return { serverUrl, token };
}

export class ServerError extends Error {
  /** The token is wrong, or publishing is off: trying again can't help. */
  readonly denied: boolean;

  constructor(serverUrl: string, cause: unknown) {
    const answer = isAxiosError<{ message?: string }>(cause) ? cause.response : undefined;
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`${serverUrl}: ${answer?.data?.message ?? (message || code)}`);
    this.denied = answer?.status === 401 || answer?.status === 403;
  }
}

/** Calls the server as the operator. A failure is a `ServerError` with the server's own words. */
export function operatorClient({ serverUrl, token }: OperatorAccess): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
    timeout: TIMEOUT_MS,
    // To follow a redirect, axios would hold a whole upload in memory.
    maxRedirects: 0,
  });
  client.interceptors.response.use(undefined, (error) => {
    throw new ServerError(serverUrl, error);
  });
  return client;
}
