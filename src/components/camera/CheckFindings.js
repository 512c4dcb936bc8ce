import { View } from "react-native";
import { verdictOf } from "../../capture/cameraReport.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Card from "../common/Card";
import Label from "../common/Label";
import Pill from "../common/Pill";

const GOOD = { tone: "green", icon: "checkmark-circle" };
const WEAK = { tone: "orange", icon: "warning" };

export default function CheckFindings({ findings }) {
  const { shareFindings } = useApp().cameraCheck;
  return (
    <Card title="Report">
      {findings.map((finding) => (
        <View key={finding.name} className="gap-1">
          <View className="flex-row items-center justify-between gap-2">
            <Label bold className="shrink">
              {finding.name}
            </Label>
            <Pill {...(finding.isGood ? GOOD : WEAK)}>{verdictOf(finding)}</Pill>
          </View>
          <Label soft selectable>
            {finding.text}
          </Label>
        </View>
      ))}
      <Button tone="blue" icon="share-outline" label="Share report" onPress={() => shareFindings(findings)} />
    </Card>
  );
}
