import fc from "fast-check";
import { createClock } from "../../../src/timing/clock.js";

const HOUR_MS = 3600e3;

/** A phone that has been on for two days. `trueMs` is what its clock should read. */
function createPhone() {
  const phone = { trueMs: 1.8e12, wallErrorMs: 0, monotonicMs: 48 * HOUR_MS, sleptMs: 0 };
  const launch = () =>
    createClock({ monotonicMs: () => phone.monotonicMs, wallMs: () => phone.trueMs + phone.wallErrorMs });
  phone.clock = launch();
  phone.clock.resume(null, 0);
  phone.happen = {
    run: (ms) => ((phone.trueMs += ms), (phone.monotonicMs += ms)),
    sleep: (ms) => ((phone.trueMs += ms), (phone.sleptMs += ms)),
    wallForward: (ms) => (phone.wallErrorMs += ms),
    wallBack: (ms) => (phone.wallErrorMs -= ms),
    restart: () => (phone.clock = launch()),
    reboot: (ms) =>
      Object.assign(phone, { trueMs: phone.trueMs + ms + 30e3, monotonicMs: 30e3, sleptMs: 0 }, { clock: launch() }),
  };
  phone.away = (events, knowsUptime = true) => {
    const reading = phone.clock.read(knowsUptime ? phone.sleptMs : null);
    events.forEach(([name, ms]) => phone.happen[name](ms));
    phone.clock.resume(reading, knowsUptime ? phone.sleptMs + (phone.noiseMs ?? 0) : null);
  };
  return phone;
}

const events = (...names) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...names),
      fc.integer({ min: 50, max: 3600 }).map((s) => s * 1000),
    ),
  );

test("the clock stays true through any mix of sleeps, restarts and changes of the wall clock", () => {
  fc.assert(
    fc.property(fc.array(events("run", "sleep", "wallForward", "wallBack", "restart")), (absences) => {
      const phone = createPhone();
      absences.forEach((absence) => phone.away(absence));
      return phone.clock.now() === phone.trueMs;
    }),
    { seed: 3 },
  );
});

test("it stays true through a reboot, also after an earlier change of the wall clock", () => {
  const phone = createPhone();
  phone.happen.wallBack(HOUR_MS);
  phone.away([
    ["reboot", 60e3],
    ["run", 5000],
  ]);
  expect(phone.clock.now()).toBe(phone.trueMs);
  phone.away([
    ["reboot", 0],
    ["run", HOUR_MS],
  ]);
  expect(phone.clock.now()).toBe(phone.trueMs);
  expect(phone.clock.wallLeadMs()).toBe(-HOUR_MS);
});

test("where uptime is unknown, the wall clock tells how long a sleep was", () => {
  const phone = createPhone();
  phone.away([["sleep", 90e3]], false);
  expect(phone.clock.now()).toBe(phone.trueMs);
});

test("a noisy reading of uptime does not move a clock that never slept", () => {
  const phone = createPhone();
  const reading = phone.clock.read(3);
  phone.happen.run(10e3);
  phone.happen.wallForward(15);
  phone.clock.resume(reading, -4);
  expect(phone.clock.now()).toBe(phone.trueMs);
});

test("a restart shifts nothing, whatever the wall clock's drift and the uptime's noise", () => {
  const small = fc.integer({ min: -39, max: 39 });
  const holds = (driftMs, noiseMs) => {
    const phone = Object.assign(createPhone(), { noiseMs });
    phone.away([["run", 5000], ["wallForward", driftMs], ["restart"]]);
    return phone.clock.now() === phone.trueMs;
  };
  fc.assert(fc.property(small, small, holds), { seed: 3 });
});

test.each([
  ["in the background", [["sleep", 10 * HOUR_MS]]],
  ["with the app closed", [["sleep", 60e3], ["restart"]]],
])("the wall clock may go forward by more than the uptime %s", (_, absence) => {
  const phone = createPhone();
  phone.away([["wallForward", 100 * HOUR_MS], ...absence]);
  expect(phone.clock.now()).toBe(phone.trueMs);
});

test("a reboot is noticed by a phone that has since been up for longer, but has slept less", () => {
  const phone = createPhone();
  phone.away([["sleep", HOUR_MS]]);
  phone.away([
    ["reboot", 0],
    ["run", 49 * HOUR_MS],
  ]);
  expect(phone.clock.now()).toBe(phone.trueMs);
});
