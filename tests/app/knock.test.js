import { act, fireEvent, screen } from "@testing-library/react-native";
import { KnockNotice } from "../../src/components/camera/CameraNotices";
import { camera } from "../support/fakeCamera";
import { app, beginRace, currentRace, launch, newPhone, pass } from "../support/phone";
import { renderInApp } from "../support/screens";

const notice = () => screen.queryByText(/The phone has been knocked/);

async function turnPhoneBy(px) {
  camera.scene = (x) => (x - px >= 30 && x - px < 36 ? 230 : 90);
  await act(() => pass(2600));
}

test("Capture says that the phone was knocked, until the guide is moved or confirmed", async () => {
  newPhone();
  camera.frameSize = { width: 96, height: 40 };
  await launch();
  await beginRace({ guideX: 0.35 });
  await renderInApp(<KnockNotice />);
  await turnPhoneBy(0);
  expect(notice()).toBeNull();

  await turnPhoneBy(6);
  expect(notice()).toBeTruthy();
  await act(() => app.races.updateRace(currentRace().id, { guideX: 0.41 }));
  await turnPhoneBy(6);
  expect(notice()).toBeNull();

  await turnPhoneBy(0);
  await fireEvent.press(screen.getByRole("button", { name: "The guide is on the finish" }));
  await turnPhoneBy(0);
  expect(notice()).toBeNull();
});
