// Sends Android's volume, headset and Enter keys to src/device/keys, through react-native-keyevent.
// The library gives JavaScript no way to keep a key from the system, so a view of src/components/keys says when to.
const { CodeGenerator, withMainActivity, withProjectBuildGradle } = require("expo/config-plugins");

const IMPORTS = `import android.view.KeyEvent
import android.widget.EditText
import com.facebook.react.uimanager.util.ReactFindViewUtil
import com.github.kevinejohn.keyevent.KeyEventModule`;

// Before the views see it: a focused button would take Enter, and the window would change the volume.
const OVERRIDE = `  override fun dispatchKeyEvent(event: KeyEvent): Boolean {
    fun isShown(id: String) = ReactFindViewUtil.findView(window.decorView, id) != null
    val isTimingKey = when (event.keyCode) {
      KeyEvent.KEYCODE_VOLUME_UP,
      KeyEvent.KEYCODE_VOLUME_DOWN,
      KeyEvent.KEYCODE_HEADSETHOOK,
      KeyEvent.KEYCODE_MEDIA_PLAY_PAUSE -> true
      // In a text field, only a remote's Enter, and only where it has an action.
      KeyEvent.KEYCODE_ENTER -> currentFocus !is EditText || (event.device?.isVirtual == false && isShown("timing-enter"))
      else -> false
    }
    val keys = KeyEventModule.getInstance()
    if (!isTimingKey || keys == null) return super.dispatchKeyEvent(event)
    // Only this call carries a number to JavaScript. It is given the time at which the key went down.
    keys.onKeyMultipleEvent(event.keyCode, event.downTime.toInt(), event)
    return isShown("timing-keys") || super.dispatchKeyEvent(event)
  }
`;

// The library fixes compileSdkVersion 31, which is older than React Native can be compiled against.
const COMPILE_SDK = `subprojects { library ->
  if (library.name == "react-native-keyevent") {
    library.pluginManager.withPlugin("com.android.library") {
      library.androidComponents.finalizeDsl { android ->
        android.compileSdk = rootProject.ext.compileSdkVersion as Integer
        android.defaultConfig.minSdk = rootProject.ext.minSdkVersion as Integer
      }
    }
  }
}`;

/** Puts `newSrc` `offset` lines below `anchor`, in place of what an earlier run put there. Throws if there is no anchor. */
function insert(file, name, newSrc, anchor, offset) {
  const tag = `hardware-keys-${name}`;
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc,
    tag,
    anchor,
    offset,
    comment: "//",
  }).contents;
}

function withKeyOverride(config) {
  return withMainActivity(config, (mod) => {
    insert(mod.modResults, "imports", IMPORTS, /^import android\.os\.Bundle/, 1);
    insert(mod.modResults, "override", OVERRIDE, /^class MainActivity\b.*\{/, 1);
    return mod;
  });
}

function withCurrentSdk(config) {
  return withProjectBuildGradle(config, (mod) => {
    // Above the root plugins, one of which evaluates the other projects.
    insert(mod.modResults, "sdk", COMPILE_SDK, /^apply plugin: "expo-root-project"/, 0);
    return mod;
  });
}

module.exports = (config) => withCurrentSdk(withKeyOverride(config));
