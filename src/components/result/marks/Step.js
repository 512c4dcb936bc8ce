import { useState } from "react";
import { formatWind } from "../../../timing/format.js";
import { counted } from "../../../utils/counted.js";
import Button from "../../common/Button";
import IconButton from "../../common/IconButton";
import HeatDialog from "../../meet/HeatDialog";
import { Answer, Ask, Call, Check } from "./Questions";

/** A heat from a start list may still lack its wind, or say nothing of an athlete. */
function Done({ race, waiting, finish }) {
  const [showsDetails, setShowsDetails] = useState(false);
  const lacking = race.listing && waiting.length > 0 && `${waiting.length} without a time`;
  const text = lacking || (race.wind !== null ? `Wind ${formatWind(race.wind)}` : race.listing && "Wind, DNS");
  return (
    <Ask>
      {text && <Answer label={`Heat details: ${text}`} text={text} onPress={() => setShowsDetails(true)} />}
      <Answer isMain {...finish} />
      {showsDetails && <HeatDialog race={race} onClose={() => setShowsDetails(false)} />}
    </Ask>
  );
}

function Edit({ judge }) {
  const { mark } = judge.step;
  const look = { stacked: true, className: "flex-auto px-0 py-0.5" };
  return (
    <Ask>
      <Button {...look} icon="person" label="Name this mark" text="Name" onPress={() => judge.name(mark, false)} />
      <Button {...look} icon="move" label="Move mark" text="Move" onPress={() => judge.startMove(mark)} />
      <Button
        {...look}
        icon={mark.counts ? "ban" : "checkmark"}
        label={mark.counts ? "Don't count" : "Count"}
        onPress={() => judge.toggleCounts(mark)}
      />
      <Button {...look} icon="trash" label="Remove mark" text="Remove" onPress={() => judge.remove(mark)} />
      <IconButton label="Leave this mark" icon="close" onPress={judge.drop} />
    </Ask>
  );
}

/** The one thing to do now. `finish` is the button that follows the judge's work. */
export default function Step({ race, judge, cursor, finish }) {
  const { step } = judge;
  switch (step.kind) {
    case "accept":
      return (
        <Ask>
          <Answer
            isMain
            icon="checkmark-done"
            label="Accept all"
            text={`Accept all ${step.count}${step.isScanning ? " so far" : step.hasDoubts ? " sure" : ""}`}
            onPress={judge.acceptAll}
          />
        </Ask>
      );
    case "check":
      return <Check judge={judge} cursor={cursor} />;
    case "call":
      return <Call judge={judge} />;
    case "edit":
      return <Edit judge={judge} />;
    case "move":
      return (
        <Ask text={`Put the cursor on the chest of ${step.mark.label || step.mark.timeText}.`}>
          <Answer label="Cancel move" text="Cancel" onPress={judge.drop} />
          <Answer isMain label="Move here" disabled={!judge.canMark} onPress={() => judge.markAt(cursor)} />
        </Ask>
      );
    case "unnamed":
      return (
        <Ask>
          <Answer
            isMain
            icon="people"
            label="Name the finishers"
            text={`Name ${counted(step.count, "finisher")}`}
            onPress={() => judge.name(step.mark, true)}
          />
        </Ask>
      );
    case "scanning":
      return <Ask text="Looking for athletes. You can mark them yourself meanwhile." />;
    case "read":
      return <Ask text="Drag the cursor to the front of an athlete’s chest, then tap it or Add mark." />;
    default:
      return <Done race={race} waiting={judge.ranked.waiting} finish={finish} />;
  }
}
