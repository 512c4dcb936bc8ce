// This phone as the server.
import { MOST_EARLIER_STARTS } from "../../sync/protocol.js";
import { startServer } from "../../sync/server.js";
import { newestFirst } from "../../utils/records.js";

/** A client that comes back also catches up on this many earlier races, whose time zero may have been corrected. */
export const EARLIER_RACES = 8;

/** A demo race's start is not a start that another camera could time from. */
const isShared = (race) => !race.isDemo;

/** This phone may have been a client when the start was taken. */
const sourceOf = ({ startSource, serverStartSource }) =>
  startSource === "syncServer" ? (serverStartSource ?? "manual") : startSource;

/** Serves until the returned function is called. */
export function serve({ clock, net, store, races }) {
  const { port, code } = store.getState();

  function newsOf({ id, name, eventLabel, startEpochMs, startErrorMs, stopEpochMs, clockOffsetMs, ...race }) {
    const earlierStarts = race.instants
      .filter(({ epochMs, isEarlierStart, isRecalled }) => isEarlierStart && !isRecalled && epochMs < startEpochMs)
      .slice(-MOST_EARLIER_STARTS)
      .map((each) => ({ startEpochMs: each.epochMs, startSource: sourceOf(each), startErrorMs: each.errorMs }));
    const shared = {
      id,
      name,
      eventLabel,
      startEpochMs,
      startSource: sourceOf(race),
      startErrorMs,
      earlierStarts,
      stopEpochMs,
      clockOffsetMs,
    };
    return { type: "race", race: shared, isCurrent: id === races.store.getState().realId };
  }
  const withdrawalOf = (withdrawal) => ({ type: "withdrawn", ...withdrawal });

  /** Oldest first, as it happened. */
  function listNews() {
    const { races: all, realId } = races.store.getState();
    const recent = newestFirst(all)
      .filter(isShared)
      .filter(({ id }, age) => age <= EARLIER_RACES || id === realId);
    return [...recent.reverse().map(newsOf), ...store.getState().withdrawn.map(withdrawalOf)];
  }

  function noteFinishes(raceId, firstMs) {
    const { finishesElsewhere } = store.getState();
    const knownMs = finishesElsewhere[raceId];
    if (knownMs > races.raceById(raceId)?.startEpochMs && knownMs <= firstMs) return;
    const entries = Object.entries({ ...finishesElsewhere, [raceId]: firstMs });
    store.setState({ finishesElsewhere: Object.fromEntries(entries.filter(([id]) => races.raceById(id))) });
  }

  const server = startServer({
    net,
    host: "0.0.0.0",
    port,
    code,
    now: clock.now,
    listNews,
    onStatus: ({ isListening, clients }) => store.setState({ status: isListening ? "serving" : "blocked", clients }),
    onFinishes: noteFinishes,
  });
  const unsubscribes = [
    races.store.subscribe((state, before) => {
      const isOpened = (id) => id === state.realId && id !== before.realId;
      Object.values(state.races)
        .filter((race) => isShared(race) && (race !== before.races[race.id] || isOpened(race.id)))
        .forEach((race) => server.publish(newsOf(race)));
    }),
    store.subscribe(
      ({ withdrawn }, before) => withdrawn !== before.withdrawn && server.publish(withdrawalOf(withdrawn.at(-1))),
    ),
  ];
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    server.close();
  };
}
