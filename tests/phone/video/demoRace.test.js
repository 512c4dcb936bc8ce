import { expectWhole, launch, newPhone } from "../../support/bareApp";

jest.useFakeTimers();

test("a Record in the demo race has its video, from the app's own recording", async () => {
  newPhone();
  const app = await launch();
  await app.beginRace({ isDemo: true });
  const capture = await app.recordFinish();
  expectWhole(app, capture);
  expect(capture).toMatchObject({ isDemo: true, videoPath: expect.any(String), videoMissingMs: 0 });
});
