import { createDecoder, encodeMessage } from "./protocol.js";

const ALIVE_EVERY_MS = 3000;
const SILENCE_LIMIT_MS = 10000;

/**
 * Messages over a connected socket. `onMessage(message, arrivedMs)` gets those that fit `schema`. The channel closes,
 * and calls `onClose` once, when the peer leaves, talks nonsense, stops reading or falls silent.
 */
export function openChannel(socket, { schema, now, onMessage, onClose }) {
  const decode = createDecoder(schema);
  let isOpen = true;
  let silenceTimer = setTimeout(close, SILENCE_LIMIT_MS);
  let aliveTimer;

  function close() {
    if (!isOpen) return;
    isOpen = false;
    clearTimeout(silenceTimer);
    clearInterval(aliveTimer);
    socket.destroy();
    onClose();
  }

  function send(message) {
    if (isOpen && !socket.write(encodeMessage(message))) close();
  }

  function receive(chunk) {
    const arrivedMs = now();
    let messages;
    try {
      messages = decode(String(chunk));
    } catch {
      return close();
    }
    for (const message of messages) {
      if (!isOpen) return;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(close, SILENCE_LIMIT_MS);
      onMessage(message, arrivedMs);
    }
  }

  socket.setNoDelay(true);
  // "end" closes it below. The phone's socket would also close itself, and Android can crash on two closes at once.
  socket.allowHalfOpen = true;
  socket.on("data", receive).on("end", close).on("error", close).on("close", close);

  return {
    send,
    close,
    /** A phone that walks out of range closes nothing, so each side keeps showing that it is there. */
    keepAlive() {
      if (isOpen) aliveTimer ??= setInterval(() => send({ type: "alive" }), ALIVE_EVERY_MS);
    },
  };
}
