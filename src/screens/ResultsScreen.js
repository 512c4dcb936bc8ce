import { useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useAppStore } from "../components/common/appContext";
import Button from "../components/common/Button";
import Card from "../components/common/Card";
import Choice from "../components/common/Choice";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import HeatDialog from "../components/meet/HeatDialog";
import { VIEWS } from "../components/meet/resultViews";
import ShareResultsDialog from "../components/meet/ShareResultsDialog";
import Sheet from "../components/meet/Sheet";
import { racesByDay, racesByEvent } from "../meet/standings.js";

const ALL_EVENTS = "All events";
const optionsOf = (labels) => labels.map((label) => ({ label, value: label }));

function Filter({ labels, value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Choice options={optionsOf(labels)} value={value} onChange={onChange} />
    </ScrollView>
  );
}

/** Opens on the event of the race `raceId`, or else on all of the latest day. */
export default function ResultsScreen({ navigation, route }) {
  const allRaces = useAppStore("races", ({ races }) => races);
  const captures = useAppStore("captures", (state) => state.captures);
  const days = useMemo(() => racesByDay(Object.values(allRaces)), [allRaces]);
  const [chosen, setChosen] = useState({ day: null, event: null, view: VIEWS[0].label });
  const [dialog, setDialog] = useState({});
  const choose = (changes) => setChosen({ ...chosen, ...changes });
  const closeDialog = () => setDialog({});

  if (days.length === 0) {
    return (
      <Page title="Results">
        <Card title="No results yet">
          <Label soft>Record a finish and mark its athletes. Each heat then shows here, ready to rank and share.</Label>
        </Card>
      </Page>
    );
  }

  const isAskedFor = ({ races }) => races.some(({ id }) => id === route.params?.raceId);
  const ofDay = days.find(({ day }) => day === chosen.day) ?? days.find(isAskedFor) ?? days[0];
  const events = racesByEvent(ofDay.races).reverse();
  const isChosen = chosen.event === null ? isAskedFor : (each) => each.event === chosen.event;
  const { races, event = ALL_EVENTS } = events.find(isChosen) ?? ofDay;
  const view = VIEWS.find(({ label }) => label === chosen.view);
  const sheet = view.layOut(races, Object.values(captures), {
    onPicture: ({ captureId, id }) => navigation.navigate("Result", { captureId, markId: id }),
    onDetails: ({ id }) => setDialog({ detailsId: id }),
    onShare: (race) => setDialog({ shared: [race] }),
  });

  const filters = (
    <View className="gap-2 pt-1">
      {days.length > 1 && (
        <Filter labels={days.map(({ day }) => day)} value={ofDay.day} onChange={(day) => choose({ day })} />
      )}
      {events.length > 1 && (
        <Filter
          labels={[ALL_EVENTS, ...events.map((each) => each.event)]}
          value={event}
          onChange={(value) => choose({ event: value })}
        />
      )}
      <Choice
        options={optionsOf(VIEWS.map(({ label }) => label))}
        value={view.label}
        onChange={(label) => choose({ view: label })}
      />
      {sheet.groups.length === 0 && <Label soft>{view.ifEmpty}</Label>}
    </View>
  );
  const share = (
    <Button
      tone="blue"
      icon="share-social"
      label="Share"
      className="mr-2 px-3 py-2"
      onPress={() => setDialog({ shared: races })}
    />
  );
  return (
    <Page title="Results" scrolls={false} actions={share}>
      <Sheet {...sheet} ListHeaderComponent={filters} />
      {dialog.detailsId && <HeatDialog race={allRaces[dialog.detailsId]} onClose={closeDialog} />}
      {dialog.shared && <ShareResultsDialog races={dialog.shared} onClose={closeDialog} />}
    </Page>
  );
}
