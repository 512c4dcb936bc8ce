// The gun, the microphone and the volume keys share one audio session.
import { pass } from "../support/gunRig";
import { Platform } from "react-native";
import { requestRecordingPermissionsAsync } from "../fakes/expo-audio";
import { changeRoute } from "../fakes/react-native-volume-manager";
import { pressKey } from "../support/fakeKeys";
import { sessionGain, speaker } from "../support/fakeSpeaker";
import { app } from "../support/phone";

/** Resolves to its `close`, and to the list that gains each buffer's `isAfterBreak`. */
async function listen() {
  await requestRecordingPermissionsAsync();
  const breaks = [];
  const close = await app.devices.microphone.openMicrophone((samples, rate, isAfterBreak) => breaks.push(isAfterBreak));
  return { breaks, close };
}

test("the microphone runs without a break while Gun opens and closes, and the gun can be heard", async () => {
  const { breaks, close } = await listen();
  await pass(500);
  const disarm = app.gun.armGun();
  await pass(1000);
  expect(sessionGain()).toBe(1);
  disarm();
  await pass(550);
  expect(breaks).toEqual(Array(20).fill(false));
  close();
});

(Platform.OS === "ios" ? describe : () => {})("on iOS", () => {
  test("a microphone that stops under the gun is started again, and the gun can still be heard", async () => {
    const { breaks, close } = await listen();
    const disarm = app.gun.armGun();
    await pass(500);
    changeRoute({ output: "headphones" });
    await pass(1000);
    expect(breaks).toContain(true);
    expect(sessionGain()).toBe(1);
    disarm();
    close();
  });

  async function takeKeys() {
    const onPress = jest.fn();
    app.devices.keys.takeKeys(["volumeUp", "volumeDown"], onPress);
    await pass(1000);
    return onPress;
  }

  test("the microphone's category has a volume of its own, which is no key", async () => {
    speaker.routeVolumes.set("call speaker", 9 / 16);
    const onPress = await takeKeys();
    const { close } = await listen();
    await pass(1000);
    close();
    await pass(1000);
    expect(onPress).not.toHaveBeenCalled();
    expect(speaker.volume).toBe(0.5);
  });

  test.each([
    ["a step louder, told before its route", 9 / 16, 30],
    ["a step softer, told after its route", 7 / 16, 0],
    ["just as loud", 0.5, 0],
  ])("a headset that is %s is no key, keeps its volume, and costs no press", async (_, volume, routeDelayMs) => {
    speaker.routeVolumes.set("media headphones", volume);
    const onPress = await takeKeys();
    changeRoute({ output: "headphones" }, routeDelayMs);
    await pass(1000);
    expect(onPress).not.toHaveBeenCalled();
    pressKey("volumeDown");
    await pass(1000);
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(speaker.volume).toBe(volume);
  });
});
