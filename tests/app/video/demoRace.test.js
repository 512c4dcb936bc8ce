import { beginRace, expectWhole, launch, newPhone, recordFinish } from "../../support/phone";
jest.useFakeTimers();

test("a Record in the demo race has its video, from the app's own recording", async () => {
  newPhone();
  await launch();
  await beginRace({ isDemo: true });
  const capture = await recordFinish();
  expectWhole(capture);
  expect(capture).toMatchObject({ isDemo: true, videoPath: expect.any(String), videoMissingMs: 0 });
});
