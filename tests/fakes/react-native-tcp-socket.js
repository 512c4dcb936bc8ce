// The library's own JavaScript, over a fake of its native module that follows the Java and Objective-C sources.
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { wifi } from "../support/fakeWifi";

const isAndroid = Platform.OS === "android";
const sockets = new Map();
const closed = new Set();
let acceptedId = 5000;

const emit = (name, id, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
const emitSoon = (name, id, fields) => setTimeout(() => emit(name, id, fields));

/** An unknown id crashes Android, and is an error event on iOS. */
function find(id) {
  if (sockets.has(id)) return sockets.get(id);
  if (isAndroid) throw new Error(`No socket with id ${id}`);
  emitSoon("error", id, { error: `no client found with id ${id}` });
}

/** Android keeps a closed socket in its list. */
function forget(id) {
  if (!isAndroid) sockets.delete(id);
  emitSoon("close", id);
}

function adopt(id, socket) {
  sockets.set(id, socket);
  socket.on("data", (data) => emit("data", id, { data: data.toString("base64") }));
  socket.on("end", () => {
    if (isAndroid) emit("end", id);
    else emit("error", id, { error: "Socket closed by remote peer" });
  });
}

function destroy(id) {
  const socket = find(id);
  // Android closes on a pool of two threads, with no lock.
  if (isAndroid && closed.has(id)) throw new Error(`Socket ${id} is closed twice`);
  closed.add(id);
  if (!socket || socket.destroyed) return;
  socket.destroy();
  forget(id);
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  setNoDelay: find,
  end: destroy,
  destroy,

  connect(id, host, port) {
    const socket = wifi.network.at(wifi.address).createConnection({ host, port }, () => {
      adopt(id, socket);
      emit("connect", id, { connection: { remoteAddress: host, remotePort: port } });
    });
    socket.on("error", ({ message }) => {
      sockets.set(id, socket);
      emit("error", id, { error: message });
    });
  },

  listen(id, { host, port }) {
    const server = wifi.network.at(wifi.address).createServer((socket) => {
      adopt(++acceptedId, socket);
      emit("connection", id, { info: { id: acceptedId, connection: { remoteAddress: socket.remoteAddress } } });
    });
    server.on("error", ({ message }) => emit("error", id, { error: message }));
    server.listen({ port }, () => {
      sockets.set(id, server);
      emit("listening", id, { connection: { localAddress: host, localPort: port } });
    });
  },

  close(id) {
    find(id)?.close();
    sockets.delete(id);
  },

  write(id, base64, msgId) {
    find(id)?.write(Buffer.from(base64, "base64"));
    emitSoon("written", id, { msgId });
  },
};

export default require("../../node_modules/react-native-tcp-socket/src");
