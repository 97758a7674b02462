import type { SongSummary } from '../../api/generated';

interface StatusSocketOptions {
  httpUrl: string;
  token: string;
  onSong: (song: SongSummary) => void;
}

export interface StatusSocket {
  state: 'connecting' | 'open' | 'closed';
  closeSocket(): void;
}

export function openStatusSocket({
  httpUrl,
  token,
  onSong,
}: StatusSocketOptions): StatusSocket {
  const webSocket = new WebSocket(httpUrl.replace(/^http/, 'ws'));
  const socket: StatusSocket = {
    state: 'connecting',
    closeSocket: () => webSocket.close(),
  };
  webSocket.onopen = () => {
    socket.state = 'open';
    // A token in the URL would reach access logs.
    webSocket.send(JSON.stringify({ token }));
  };
  webSocket.onmessage = event => onSong(JSON.parse(event.data));
  webSocket.onclose = () => {
    socket.state = 'closed';
  };
  return socket;
}
