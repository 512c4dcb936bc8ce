// A local network in memory, shaped like Node's `net`. As in TCP, bytes keep their order and a loss is a long delay.
import { EventEmitter } from "node:events";

const CONNECT_LIMIT_MS = 4000;

export function createMemoryNetwork() {
  const listeners = new Map();

  const network = {
    /** How long the next packet from an address takes. */
    delayMs: () => 1,
    /** How a write is cut into packets. */
    cut: (text) => [text],
    /** While this is false nothing arrives, and nobody is told. */
    isUp: true,
    /** The `net` of the device at `address`. */
    at: (address) => ({
      createServer: (accept) => createServer(address, accept),
      createConnection: (options, onConnect) => createConnection(address, options, onConnect),
    }),
    listening: () => [...listeners.keys()],
  };

  function createSocket(address) {
    const socket = new EventEmitter();
    const packets = [];
    let isBroken = false;

    function transmit(deliver) {
      const packet = { deliver, hasArrived: false };
      packets.push(packet);
      setTimeout(() => {
        packet.hasArrived = true;
        isBroken ||= !network.isUp;
        while (!isBroken && packets[0]?.hasArrived && !socket.peer.destroyed) packets.shift().deliver();
      }, network.delayMs(address));
    }

    return Object.assign(socket, {
      setNoDelay() {},
      write(data) {
        network.cut(String(data)).forEach((part) => transmit(() => socket.peer.emit("data", Buffer.from(part))));
        return true;
      },
      destroy() {
        if (socket.destroyed) return;
        socket.destroyed = true;
        if (socket.peer) transmit(() => socket.peer.emit("end"));
      },
    });
  }

  function createServer(address, accept) {
    const server = new EventEmitter();
    let key;
    return Object.assign(server, {
      listen({ port }, onListening) {
        if (listeners.has(`${address}:${port}`)) return setTimeout(() => server.emit("error", new Error("EADDRINUSE")));
        key = `${address}:${port}`;
        listeners.set(key, accept);
        server.address = () => ({ port });
        setTimeout(onListening);
      },
      close() {
        listeners.delete(key);
        key = undefined;
      },
    });
  }

  function createConnection(address, { host, port }, onConnect) {
    const socket = createSocket(address);
    setTimeout(() => {
      const accept = listeners.get(`${host}:${port}`);
      if (!network.isUp) return setTimeout(() => socket.emit("error", new Error("ETIMEDOUT")), CONNECT_LIMIT_MS);
      if (!accept) return socket.emit("error", new Error("ECONNREFUSED"));
      socket.peer = Object.assign(createSocket(host), { peer: socket, remoteAddress: address });
      accept(socket.peer);
      onConnect?.();
    }, network.delayMs(address));
    return socket;
  }

  return network;
}
