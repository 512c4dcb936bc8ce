import { noticesOf } from "../../../src/media/viewer/notices.js";

test("a slit image that the cap has trimmed says where it starts", () => {
  const capture = { windowStartMs: 5000, pending: ["fine", "video"] };
  const about = (firstMs) =>
    noticesOf(capture, { slit: { times: [firstMs], gaps: [] }, damaged: {} }).filter(({ isUrgent }) => isUrgent);
  expect(about(5000)).toEqual([]);
  expect(about(6917)).toMatchObject([{ text: expect.stringContaining("starts 1.92 s into the capture") }]);
});
