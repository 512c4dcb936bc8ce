import { useState } from "react";
import { View } from "react-native";
import Button from "../common/Button";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Dialog from "../common/Dialog";
import Label from "../common/Label";
import SwitchRow from "../common/SwitchRow";

const ROLES = [
  { value: "name", label: "Name" },
  { value: "firstName", label: "First name" },
  { value: "lastName", label: "Last name" },
  { value: "bib", label: "Bib" },
  { value: "lane", label: "Lane" },
  { value: "club", label: "Club" },
  { value: "event", label: "Event" },
  { value: "heat", label: "Heat" },
  { value: "round", label: "Round" },
  { value: "eventNumber", label: "Event number" },
  { value: null, label: "Leave out" },
];

/** Lets the user say which column is which. `columns` are from `previewStartList`. */
export default function ColumnChoices({ columns: { roles, hasTitles, samples }, onChange }) {
  const [asked, setAsked] = useState(null);

  function choose(role) {
    setAsked(null);
    onChange({ hasTitles, roles: roles.map((each, index) => (index === asked ? role : each)) });
  }

  return (
    <Card title="Which column is which?">
      <SwitchRow
        label="The first row has titles"
        value={hasTitles}
        onChange={(value) => onChange({ roles, hasTitles: value })}
      />
      {samples.map((cells, index) => {
        const { label } = ROLES.find(({ value }) => value === roles[index]);
        return (
          cells.length > 0 && (
            <View key={index} className="flex-row items-center gap-2">
              <Label soft numberOfLines={2} className="flex-1">
                {cells.join(", ")}
              </Label>
              <Button
                label={`Column ${index + 1}: ${label}`}
                text={label}
                icon="chevron-down"
                className="w-36 px-2 py-2"
                onPress={() => setAsked(index)}
              />
            </View>
          )
        );
      })}
      {asked !== null && (
        <Dialog
          icon="grid"
          title={`Column ${asked + 1}`}
          message={samples[asked].join(", ").slice(0, 120)}
          onClose={() => setAsked(null)}
        >
          <Choice options={ROLES} value={roles[asked]} onChange={choose} />
        </Dialog>
      )}
    </Card>
  );
}
