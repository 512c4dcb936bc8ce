import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useApp, useAppStore } from "../components/common/appContext";
import Button from "../components/common/Button";
import Card from "../components/common/Card";
import IconButton from "../components/common/IconButton";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import CurrentRace from "../components/home/CurrentRace";
import RaceDialog from "../components/home/RaceDialog";
import OpenVideoButton from "../components/video/scan/OpenVideoButton";
import { selectCurrentRace } from "../state/races/createRaceBook";

const PLACES = [
  [
    { route: "StartList", label: "Start list", icon: "people" },
    { route: "Results", icon: "podium" },
    { route: "Gallery", icon: "images" },
  ],
  [
    { route: "Sync", icon: "sync" },
    { route: "Settings", icon: "settings" },
  ],
];

export default function HomeScreen({ navigation }) {
  const { createRace, leaveDemo } = useApp().races;
  const race = useAppStore("races", selectCurrentRace);
  const [isNaming, setIsNaming] = useState(false);
  useFocusEffect(leaveDemo);

  function begin(fields) {
    createRace(fields);
    navigation.navigate("Capture");
  }

  return (
    <Page>
      <View className="flex-row items-center">
        <Label role="heading" size="title" className="flex-1">
          Photo Finish
        </Label>
        <IconButton label="Guide" icon="help-circle-outline" onPress={() => navigation.navigate("Guide")} />
      </View>
      {race ? (
        <CurrentRace race={race} />
      ) : (
        <Card title="No race yet">
          <Label soft>Name a race, aim the camera along the finish line, and read every time off one picture.</Label>
        </Card>
      )}
      <Button tone="blue" icon="add" label="New race" className="py-4" onPress={() => setIsNaming(true)} />
      {PLACES.map((row, index) => (
        <View key={index} className="flex-row gap-3">
          {row.map(({ route, label = route, icon }) => (
            <Button
              key={route}
              stacked
              icon={icon}
              label={label}
              className="flex-1 gap-1 py-4"
              onPress={() => navigation.navigate(route)}
            />
          ))}
          {index === 1 && <OpenVideoButton stacked className="flex-1 gap-1 py-4" />}
        </View>
      ))}
      <Button
        icon="play-circle-outline"
        label="Try the demo race"
        onPress={() => begin({ name: "Demo race", isDemo: true, guideX: 0.5 })}
      />
      {isNaming && <RaceDialog onSubmit={begin} onClose={() => setIsNaming(false)} />}
    </Page>
  );
}
