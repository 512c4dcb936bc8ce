import { openChannel } from "./channel.js";
import { nextEstimate, quickestOf, sampleOf } from "./offset.js";
import { PROTOCOL_VERSION, ToClient, TOO_MANY_TRIES } from "./protocol.js";

const SAMPLES = 8;
const REPEAT_MS = 30000;
const ROUND_LIMIT_MS = 20000;
const RETRY_MS = 2000;
/** Where the phone's socket gives up. Its own wait would be minutes. */
const CONNECT_LIMIT_MS = 4000;

/**
 * Follows a server until closed or refused, and reconnects by itself. `now` must run unbroken for as long.
 * - `onStatus(status)`: "synced", "unreachable" or "waiting" (the server is slowing wrong codes)
 * - `onRefused(reason)` ends it
 * - `onEstimate({ offsetMs, rttMs, atMs, jumpMs })` after each round
 * - `onNews(message)` for a "race" or "withdrawn" message, never before the connection's first estimate
 */
export function startClient({ net, host, port, code, now, onStatus, onRefused, onEstimate, onNews }) {
  let estimate = null;
  let channel = null;
  let timer;
  let isClosed = false;

  function later(action, ms) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function retry(status) {
    if (isClosed) return;
    later(connect, RETRY_MS);
    onStatus(status);
  }

  function close() {
    isClosed = true;
    clearTimeout(timer);
    channel?.close();
  }

  function converse(socket) {
    /** The server's news by race id, while there is no estimate to read it by. */
    let heldNews = new Map();
    let samples = [];
    let askedMs = null;
    let ending = "unreachable";

    function ask() {
      askedMs = now();
      channel.send({ type: "time", t1: askedMs });
    }

    function beginRound() {
      samples = [];
      later(channel.close, ROUND_LIMIT_MS);
      ask();
    }

    function endRound() {
      askedMs = null;
      later(beginRound, REPEAT_MS);
      estimate = nextEstimate(estimate, quickestOf(samples));
      onEstimate(estimate);
      const held = heldNews;
      heldNews = null;
      held?.forEach((news) => onNews(news));
      onStatus("synced");
    }

    function takeNews(raceId, news) {
      if (!heldNews) return onNews(news);
      heldNews.delete(raceId);
      heldNews.set(raceId, news);
    }

    const handlers = {
      welcome() {
        channel.keepAlive();
        beginRound();
      },
      refused({ reason }) {
        ending = "waiting";
        if (reason === TOO_MANY_TRIES) return channel.close();
        close();
        onRefused(reason);
      },
      time(reply, t4) {
        if (reply.t1 !== askedMs || reply.t3 < reply.t2) return;
        if (samples.push(sampleOf(reply, t4)) < SAMPLES) ask();
        else endRound();
      },
      race: (news) => takeNews(news.race.id, news),
      withdrawn: (news) => takeNews(news.raceId, news),
      alive() {},
    };

    channel = openChannel(socket, {
      schema: ToClient,
      now,
      onMessage: (message, arrivedMs) => handlers[message.type](message, arrivedMs),
      onClose: () => retry(ending),
    });
    later(channel.close, ROUND_LIMIT_MS);
    channel.send({ type: "hello", version: PROTOCOL_VERSION, code });
  }

  // A socket that is still connecting is left to finish: Android crashes on closing one that it has not yet listed.
  function connect() {
    const fail = () => retry("unreachable");
    const socket = net.createConnection({ host, port, connectTimeout: CONNECT_LIMIT_MS }, () => {
      if (isClosed) return socket.destroy();
      socket.off("error", fail);
      converse(socket);
    });
    socket.once("error", fail);
  }

  connect();

  return {
    /** Tells the server when this phone's first finish in a race was. Call it only while synced. */
    reportFinishes: (raceId, firstMs) => channel.send({ type: "finishes", raceId, firstMs }),
    close,
  };
}
