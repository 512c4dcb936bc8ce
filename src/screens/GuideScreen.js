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
  "Time a race": [
    "Press Start at the signal, or let Gun give it. A hand start is typically 0.1 to 0.2 s off.",
    "Press Record as the athletes cross. For a long race or a whole evening, switch on Keep recording instead: it keeps whatever crosses the line.",
    "Next heat opens the next heat, and so does any start after a finish.",
  ],
  "Read the picture": [
    "The picture is the finish line over time, so every upright line in it is one instant. The blue button is the next thing to do.",
    "Accept all marks the athletes with green rings. A mark belongs on the front of the torso: not the head, neck, arms or legs.",
    "To mark someone yourself, drag the cursor there and tap Add mark. To change a mark, tap its row.",
  ],
  "Names and results": [
    "Paste your heats, or a squad's names, into Start list. Naming a finisher is then one tap.",
    "Wind, DNS, DNF and DQ are in Heat details, under More (…) on the result.",
    "Results ranks the heats together, and shares them as text, CSV or LIF.",
  ],
  "If something goes wrong": [
    "Pressed the wrong thing? Tap the badge beside the clock. Every Start, Stop and shot is kept there, with Undo.",
    "Missed the start? Record and mark anyway. Then tap the badge: one athlete's stopwatch time gives all the others.",
    "Guide off the line? Move the line, under More, scans the video again.",
  ],
  "A real gun": [
    "Tap Mark start before the commands, and Start at the shot. After the finish, Use the shot replaces your press with the gun's own flash or sound.",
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
