import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Platform } from 'react-native';

import type { ErrorCode } from '../src/api/generated';

// React Native on Android reports a timeout as a network error.
const TIMEOUT_ERROR_CODE =
  Platform.OS === 'android' ? AxiosError.ERR_NETWORK : AxiosError.ETIMEDOUT;

export interface RecordedRequest {
  /** The method and path, such as `GET /songs`. */
  route: string;
  body: any;
  params: any;
  authorization: unknown;
}

type Handler = (request: RecordedRequest) => unknown;

export class ErrorReply {
  readonly status: number;
  readonly code?: ErrorCode;

  constructor(status: number, code?: ErrorCode) {
    this.status = status;
    this.code = code;
  }
}

/** An axios adapter whose replies the test sets. An unknown route gets a 404. */
export class FakeApi {
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  /** `reply` is a body, an ErrorReply, or a function that returns or resolves with one. */
  setReply(route: string, reply: Handler | object | null): void {
    this.handlers.set(
      route,
      typeof reply === 'function' ? (reply as Handler) : () => reply,
    );
  }

  setError(route: string, status: number, code?: ErrorCode): void {
    this.setReply(route, new ErrorReply(status, code));
  }

  /** Requests to `route` stay pending until the client's timeout. */
  setNoReply(route: string): void {
    this.setReply(route, () => new Promise(() => {}));
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  async handleRequest(
    config: InternalAxiosRequestConfig,
    isConnected: boolean,
  ): Promise<AxiosResponse> {
    if (!this.isReachable || !isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const reply = await this.waitForReply(config);
    const response = { config, headers: {}, statusText: '' };
    if (reply instanceof ErrorReply) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        {
          ...response,
          status: reply.status,
          data: { code: reply.code },
        },
      );
    }
    return { ...response, status: 200, data: JSON.stringify(reply ?? null) };
  }

  private waitForReply(config: InternalAxiosRequestConfig): Promise<unknown> {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const handler =
      this.handlers.get(request.route) ??
      (() => new ErrorReply(404, 'not_found'));
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new AxiosError('Timeout', TIMEOUT_ERROR_CODE, config)),
        config.timeout,
      );
      Promise.resolve(handler(request))
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }
}
