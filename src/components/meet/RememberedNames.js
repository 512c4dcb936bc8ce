import { View } from "react-native";
import { inOrderOfUse } from "../../meet/naming.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Card from "../common/Card";
import Hint from "../common/Hint";

export default function RememberedNames() {
  const { forgetName } = useApp().meet;
  const names = useAppStore("meet", (state) => state.names);
  if (names.length === 0) return null;
  return (
    <Card title="Remembered names" className="mt-3">
      <Hint text="Offered in races with no start list. Tap one to forget it: its results stay." />
      <View className="flex-row flex-wrap gap-2">
        {inOrderOfUse(names).map((name) => (
          <Button
            key={name}
            icon="close"
            label={`Forget ${name}`}
            text={name}
            className="max-w-full gap-1 px-3 py-2"
            onPress={() => forgetName(name)}
          />
        ))}
      </View>
    </Card>
  );
}
