import { openChannel } from "./channel.js";
import { createCodeGuard } from "./codeGuard.js";
import { PROTOCOL_VERSION, ToServer, VERSION_MISMATCH } from "./protocol.js";

const RETRY_MS = 1000;
const MOST_STRANGERS = 16;

/**
 * Serves the clock `now` to whoever knows `code`. `net` is Node's module, or anything shaped like it.
 * - `listNews()` gives the "race" and "withdrawn" messages that a client gets as it joins
 * - `onStatus({ isListening, port, clients })`
 * - `onFinishes(raceId, firstMs)`: a client has finishes in that race, the first at that time
 */
export function startServer({ net, host, port, code, now, listNews, onStatus, onFinishes }) {
  const refusalOf = createCodeGuard(code, now);
  const strangers = new Set();
  const clients = new Set();
  let listener;
  let boundPort = null;
  let retryTimer;
  let isClosed = false;

  function report() {
    if (!isClosed) onStatus({ isListening: boundPort !== null, port: boundPort, clients: clients.size });
  }

  function admit(channel) {
    strangers.delete(channel);
    clients.add(channel);
    channel.send({ type: "welcome" });
    listNews().forEach(channel.send);
    channel.keepAlive();
    report();
  }

  function accept(socket) {
    let hasTried = false;

    function greet({ type, version, code: tried }) {
      if (type !== "hello" || hasTried) return channel.close();
      hasTried = true;
      const reason = version === PROTOCOL_VERSION ? refusalOf(tried, socket.remoteAddress) : VERSION_MISMATCH;
      // A refused peer hangs up, or is dropped for silence. On Android a close could overtake the reply.
      if (reason) channel.send({ type: "refused", reason });
      else admit(channel);
    }

    const channel = openChannel(socket, {
      schema: ToServer,
      now,
      onMessage(message, t2) {
        if (!clients.has(channel)) greet(message);
        else if (message.type === "time") channel.send({ type: "time", t1: message.t1, t2, t3: now() });
        else if (message.type === "finishes") onFinishes(message.raceId, message.firstMs);
      },
      onClose() {
        strangers.delete(channel);
        if (clients.delete(channel)) report();
      },
    });
    strangers.add(channel);
    if (isClosed) channel.close();
    else if (strangers.size > MOST_STRANGERS) [...strangers][0].close();
  }

  function listen() {
    const server = net.createServer(accept);
    listener = server;
    // After a restart the port may not be free yet.
    server.once("error", () => {
      server.close();
      boundPort = null;
      report();
      if (!isClosed) retryTimer = setTimeout(listen, RETRY_MS);
    });
    server.listen({ host, port }, () => {
      if (isClosed) return server.close();
      boundPort = server.address().port;
      report();
    });
  }

  listen();

  return {
    /** Sends such a message to every client. */
    publish: (news) => clients.forEach((channel) => channel.send(news)),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      [...strangers, ...clients].forEach((channel) => channel.close());
      if (boundPort !== null) listener.close();
    },
  };
}
