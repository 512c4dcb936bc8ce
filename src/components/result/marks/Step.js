import { View } from "react-native";
import { counted } from "../../../utils/counted.js";
import Button from "../../common/Button";
import IconButton from "../../common/IconButton";
import Label from "../../common/Label";

const QUESTIONS = {
  unsure: "Is this a finish, with the cursor on its chest?",
  beside: "Is this another athlete? One close by has a mark.",
  crossing: "Something crossed here, and has no mark.",
};

/** A line of text over a row of answers. */
function Ask({ text, children }) {
  return (
    <View className="gap-1 px-2 pt-1">
      {text && (
        <Label aria-live="polite" size="caption" maxFontSizeMultiplier={1.3} numberOfLines={2} className="text-center">
          {text}
        </Label>
      )}
      {children && <View className="flex-row gap-1.5">{children}</View>}
    </View>
  );
}

const Answer = ({ isMain, ...props }) => (
  <Button tone={isMain ? "blue" : undefined} className="flex-auto gap-1.5 px-1.5 py-1" {...props} />
);

const Later = ({ judge }) => <IconButton label="Decide later" icon="close" onPress={judge.putOff} />;

function Check({ judge, cursor }) {
  const { step, asked } = judge;
  if (!asked) {
    return (
      <Ask>
        <Answer
          isMain
          icon="help-circle"
          label={`${step.doubts.length} to check`}
          onPress={() => judge.show(step.doubts[0], "check")}
        />
        <Later judge={judge} />
      </Ask>
    );
  }
  const question = asked.mark ? "The line was moved. Put the cursor on this chest." : QUESTIONS[asked.kind];
  return (
    <Ask text={step.doubts.length > 1 ? `${question} (${step.doubts.length} left)` : question}>
      <Answer
        label={asked.mark ? "Keep the time" : asked.kind === "beside" ? "Same athlete" : "Not a finish"}
        onPress={() => judge.dismiss(asked)}
      />
      <Answer
        isMain
        label={asked.mark ? "Move here" : "Mark it"}
        disabled={!judge.canMark}
        onPress={() => judge.markAt(cursor)}
      />
      <Later judge={judge} />
    </Ask>
  );
}

function Call({ judge }) {
  const { step } = judge;
  const { ahead, behind } = step;
  const isLevel = behind.tooClose.gapMs === 0;
  const who = ({ label, place }) => label || place;
  const pair = isLevel && !ahead.label ? `The two in place ${ahead.place}` : `${who(ahead)} and ${who(behind)}`;
  const isRough = [ahead, behind].some(({ readFrom }) => readFrom === "slit");
  return (
    <Ask text={`${pair} are too close to call.`}>
      <Answer isMain={isRough} label="Read again" onPress={() => judge.readAgain(step)} />
      <Answer isMain={!isRough && isLevel} label="Tie" onPress={() => judge.call(step, "tie")} />
      {!isLevel && (
        <Answer isMain={!isRough} label="Confirm order" text="Confirm" onPress={() => judge.call(step, "behind")} />
      )}
      <Later judge={judge} />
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
export default function Step({ judge, cursor, finish }) {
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
      return (
        <Ask>
          <Answer isMain {...finish} />
        </Ask>
      );
  }
}
