// This phone as the server.
import { startServer } from "../../sync/server.js";
import { newestFirst } from "../../utils/records.js";

/** A client that comes back also catches up on this many earlier races, whose time zero may have been corrected. */
const EARLIER_RACES = 8;

/** Serves until the returned function is called. */
export function serve({ clock, net, store, races: { store: raceStore, raceById } }) {
  const { port, code } = store.getState();
  function entryOf({ id, name, eventLabel, startEpochMs, startSource, serverStartSource, stopEpochMs, clockOffsetMs }) {
    const source = startSource === "syncServer" ? (serverStartSource ?? "manual") : startSource;
    return {
      race: { id, name, eventLabel, startEpochMs, startSource: source, stopEpochMs, clockOffsetMs },
      isCurrent: id === raceStore.getState().currentId,
    };
  }

  /** A demo race's start is not a start that another camera could time from. */
  const isShared = (race) => !race.isDemo;

  function listRaces() {
    const { races, currentId } = raceStore.getState();
    const shared = newestFirst(races).filter(isShared);
    const earlier = shared.filter(({ id }) => id !== currentId).slice(0, EARLIER_RACES);
    return [...earlier, ...shared.filter(({ id }) => id === currentId)].map(entryOf);
  }

  function noteFinishes(raceId, untilMs) {
    const { finishesElsewhere } = store.getState();
    if (untilMs <= finishesElsewhere[raceId]) return;
    const entries = Object.entries({ ...finishesElsewhere, [raceId]: untilMs });
    store.setState({ finishesElsewhere: Object.fromEntries(entries.filter(([id]) => raceById(id))) });
  }

  const server = startServer({
    net,
    host: "0.0.0.0",
    port,
    code,
    now: clock.now,
    listRaces,
    onStatus: ({ isListening, clients }) => store.setState({ status: isListening ? "serving" : "blocked", clients }),
    onFinishes: noteFinishes,
  });
  const unsubscribe = raceStore.subscribe(({ races, currentId }, before) => {
    const isOpened = (id) => id === currentId && id !== before.currentId;
    Object.values(races)
      .filter((race) => isShared(race) && (race !== before.races[race.id] || isOpened(race.id)))
      .forEach((race) => server.publish(entryOf(raceById(race.id) ?? race)));
  });
  return () => {
    unsubscribe();
    server.close();
  };
}
