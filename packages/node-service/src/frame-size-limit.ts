import { MAX_JSON_BYTES } from '@all-one/protocol';
import { WebSocket } from 'ws';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

/** ws refuses a frame above `maxPayload` by calling `close` without a reason. This adds one. */
class SizeLimitedWebSocket extends WebSocket {
  override close(code?: number, reason?: string | Buffer): void {
    const isTooBig = code === MESSAGE_TOO_BIG_CLOSE_CODE;
    super.close(code, isTooBig ? `The frame exceeds ${MAX_JSON_BYTES} bytes` : reason);
  }
}

/** The options with which a `WebSocketServer` refuses a larger frame, and names the limit. */
export const FRAME_SIZE_LIMIT_OPTIONS = {
  maxPayload: MAX_JSON_BYTES,
  WebSocket: SizeLimitedWebSocket,
};
