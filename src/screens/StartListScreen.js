import { useState } from "react";
import { View } from "react-native";
import { useGoToCapture } from "../components/capture/useGoToCapture";
import { useApp, useAppStore } from "../components/common/appContext";
import Button from "../components/common/Button";
import DeleteDialog from "../components/common/DeleteDialog";
import IconButton from "../components/common/IconButton";
import Page from "../components/common/Page";
import HeatsSheet from "../components/meet/HeatsSheet";
import NewList from "../components/meet/NewList";
import RememberedNames from "../components/meet/RememberedNames";
import { heatsRun, indexIn, nameOfHeat } from "../meet/nextHeat.js";

function ListedHeats({ list }) {
  const { openHeat } = useApp().meet;
  const goToCapture = useGoToCapture();
  const { races, currentId } = useAppStore("races");
  const isRun = heatsRun(list, Object.values(races));
  const nextIndex = isRun.indexOf(false, Math.max(indexIn(list, races[currentId]), 0));
  // A heat that was run gives up its rows, so that the next one is near the top.
  const heats = list.heats.map((heat, index) => (isRun[index] ? { ...heat, entries: [] } : heat));

  function open(index) {
    openHeat(index);
    goToCapture();
  }
  const renderAction = (index, name) => (
    <Button
      label={`${isRun[index] ? "Reopen" : "Open"} ${name}`}
      text={isRun[index] ? "Reopen" : "Open"}
      icon={isRun[index] ? "checkmark" : undefined}
      className="gap-1 px-3 py-2"
      onPress={() => open(index)}
    />
  );

  return (
    <>
      <HeatsSheet heats={heats} renderAction={renderAction} ListFooterComponent={<RememberedNames />} />
      {nextIndex >= 0 && (
        <View className="w-full max-w-page self-center px-4 py-2">
          <Button
            tone="blue"
            icon="videocam"
            label={`Time ${nameOfHeat(list.heats[nextIndex])}`}
            onPress={() => open(nextIndex)}
          />
        </View>
      )}
    </>
  );
}

export default function StartListScreen() {
  const { removeList } = useApp().meet;
  const list = useAppStore("meet", (state) => state.list);
  const [isReplacing, setIsReplacing] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  const actions = list && (
    <>
      <Button
        label={isReplacing ? "Keep the old list" : "New list"}
        className="px-3 py-2"
        onPress={() => setIsReplacing(!isReplacing)}
      />
      {!isReplacing && <IconButton label="Remove the list" icon="trash-outline" onPress={() => setIsRemoving(true)} />}
    </>
  );
  return (
    <Page title="Start list" scrolls={false} actions={actions}>
      {list && !isReplacing ? <ListedHeats list={list} /> : <NewList onDone={() => setIsReplacing(false)} />}
      {isRemoving && (
        <DeleteDialog
          title="Remove the start list?"
          message="Heats that were run keep their athletes and results."
          onDelete={removeList}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Page>
  );
}
