import * as fc from "fast-check";
import { createCodeGuard } from "../../../src/sync/codeGuard.js";
import { isStale, nextEstimate, qualityOf, sampleOf } from "../../../src/sync/offset.js";
import { DEFAULT_PORT } from "../../../src/sync/protocol.js";
import { formatAddress, parseAddress, parseCode } from "../../../src/sync/typedAddress.js";

test("a sample is off by half the difference of the two ways, whatever the server's own delay", () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(500), fc.nat(500), fc.nat(500), (offsetMs, upMs, heldMs, downMs) => {
      const t1 = 1.8e12;
      const t2 = t1 + upMs + offsetMs;
      const sample = sampleOf({ t1, t2, t3: t2 + heldMs }, t1 + upMs + heldMs + downMs);
      expect(sample).toMatchObject({ offsetMs: offsetMs + (upMs - downMs) / 2, rttMs: upMs + downMs });
    }),
    { seed: 1 },
  );
});

test("quality and staleness change at the stated limits", () => {
  expect([19.9, 20, 49.9, 50].map(qualityOf)).toEqual(["good", "fair", "fair", "poor"]);
  expect([119999, 120000].map((ms) => isStale(0, ms))).toEqual([false, true]);
});

test("a poor round does not replace a surer estimate, until drift has made that the less sure", () => {
  const good = { offsetMs: 100, rttMs: 4, atMs: 0 };
  const poor = { offsetMs: 130, rttMs: 80 };
  expect(nextEstimate(good, { ...poor, atMs: 30000 })).toEqual({ offsetMs: 100, rttMs: 7, atMs: 30000, jumpMs: 0 });
  expect(nextEstimate(good, { ...poor, atMs: 900000 })).toMatchObject({ offsetMs: 130, rttMs: 80, jumpMs: 0 });
});

test.each([
  [" 192.168.1.20 ", DEFAULT_PORT],
  ["192. 168 . 1.20", DEFAULT_PORT],
  ["192 168 1 20", DEFAULT_PORT],
  ["192,168,001,020", DEFAULT_PORT],
  ["１９２．１６８．１．２０", DEFAULT_PORT],
  ["192.168.1.20:5000", 5000],
  ["192.168.1.20 : 5000", 5000],
  ["192.168.1.20 5000", 5000],
  ["192.168.1.20, Port 5000", 5000],
])("the address %p is understood", (text, port) => {
  expect(parseAddress(text)).toEqual({ value: { host: "192.168.1.20", port } });
});

test.each(["", "192.168.1", "192.168.1.256", "0.0.0.0", "example.com", "192.168.1.20:0", "192.168.1.20:70000"])(
  "the address %p is refused",
  (text) => expect(parseAddress(text)).toEqual({ error: expect.any(String) }),
);

test("a shown address reads back", () => {
  const hosts = fc.ipV4().filter((host) => !host.startsWith("0."));
  fc.assert(
    fc.property(hosts, fc.integer({ min: 1, max: 65535 }), (host, port) => {
      expect(parseAddress(formatAddress(host, port)).value).toEqual({ host, port });
    }),
    { seed: 2 },
  );
});

test("a code is four digits, with any spaces", () => {
  expect([" 04 20 ", "420", "04200", "o420"].map((text) => parseCode(text).value)).toEqual([
    "0420",
    undefined,
    undefined,
    undefined,
  ]);
});

test("a fair round of 48 ms does not replace one of 4 ms", () => {
  const sure = { offsetMs: 100, rttMs: 4, atMs: 0 };
  expect(nextEstimate(sure, { offsetMs: 122, rttMs: 48, atMs: 30000 }).offsetMs).toBe(100);
});

test("ten phones with an old code keep none with the right one waiting", () => {
  const refusalOf = createCodeGuard("0420", () => 0);
  const refusals = Array.from({ length: 10 }, (_, phone) => refusalOf("1111", `phone ${phone}`));
  expect([new Set(refusals), refusalOf("0420", "another")]).toEqual([new Set(["code mismatch"]), null]);
});
