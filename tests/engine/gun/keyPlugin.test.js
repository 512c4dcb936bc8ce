import withHardwareKeys from "../../../plugins/withHardwareKeys.js";

const ACTIVITY = "package app\n\nimport android.os.Bundle\n\nclass MainActivity : ReactActivity() {\n}\n";

async function applyTo(mod, contents) {
  const config = withHardwareKeys({ name: "app", slug: "app" });
  const { modResults } = await config.mods.android[mod]({ ...config, modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test("MainActivity gets the key override once, however often the plugin runs", async () => {
  const once = await applyTo("mainActivity", ACTIVITY);
  expect(once).toMatch(/import android\.view\.KeyEvent[^]*class MainActivity[^]*override fun dispatchKeyEvent/);
  expect(once).toMatch(/import .*\.ReactFindViewUtil\n[^]*isShown\("timing-keys"\)/);
  expect(await applyTo("mainActivity", once)).toBe(once);
});

test("the key library is compiled against the app's own SDK", async () => {
  const gradle = await applyTo("projectBuildGradle", 'apply plugin: "expo-root-project"\n');
  expect(gradle).toMatch(/react-native-keyevent[^]*compileSdk = [^]*expo-root-project/);
});

test("an activity of another shape stops the build, which would otherwise lose the keys", async () => {
  await expect(applyTo("mainActivity", "public class MainActivity {}")).rejects.toThrow(/Failed to match/);
});
