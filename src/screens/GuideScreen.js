import Card from "../components/common/Card";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import AimDiagram from "../components/guide/AimDiagram";

const TOPICS = {
  "Where to stand": [
    "Stand in line with the finish, as high as you can, so that no runner hides another. Keep the sun behind you.",
    "Fix the phone upright on a tripod or a fence. A shaking phone gives a coarser picture.",
  ],
  "How to aim": [
    "Drag the guide line onto the finish line, along its whole length. The level shows when the phone is upright.",
    "Tap the track to hold the focus. Wave a hand across the line: it shows in the strip above the buttons.",
  ],
  "Timing a race": [
    "Press Start at the signal, or let Gun give it. A hand start is typically 0.1 to 0.2 s off.",
    "Press Record as the athletes cross. It keeps 2 s before and 2 s after. For a long field, switch on Keep recording.",
    "Pressed the wrong thing? Tap the badge beside the clock: every Start, Stop and shot is kept there.",
  ],
  "Read the torso": [
    "The picture is the finish line over time, so every upright line in it is one instant.",
    "Put the cursor on the front of the torso: not the head, neck, arms or legs. Then tap Add mark.",
    "Next athlete suggests a torso. Check it before you accept it.",
  ],
  "The zero test": [
    "A Bluetooth speaker sounds late. To measure by how much, hold it beside the phone and make a new race.",
    "Tap Mark start, then Gun. Choose Beside the start, and Fire.",
    "Tap the badge beside the clock and open the start clip. It gives the sound's distance from time zero in ms: add that to Gun delay in Settings.",
    "An iPhone takes its sound off a Bluetooth speaker while it listens, so there Mark start on a second, synced phone.",
  ],
};

export default function GuideScreen() {
  return (
    <Page title="Guide">
      <AimDiagram />
      {Object.entries(TOPICS).map(([title, paragraphs]) => (
        <Card key={title} title={title}>
          {paragraphs.map((text) => (
            <Label soft key={text}>
              {text}
            </Label>
          ))}
        </Card>
      ))}
    </Page>
  );
}
